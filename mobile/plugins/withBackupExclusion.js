const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The directories that `adapters/files/phoneFiles.ts` and `adapters/map/phone` write to. */
const EXCLUDE_FROM_BACKUP = `    let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    for name in ["regions", "map"] {
      var directory = documents.appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: directory, withIntermediateDirectories: true)
      try? directory.setResourceValues(values)
    }`;

/** iOS backs up the app's documents, and expo-file-system has no call that excludes a directory. */
module.exports = (config) =>
  withAppDelegate(config, (appDelegate) => {
    appDelegate.modResults.contents = CodeGenerator.mergeContents({
      src: appDelegate.modResults.contents,
      newSrc: EXCLUDE_FROM_BACKUP,
      tag: 'backup-exclusion',
      comment: '    //',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
    }).contents;
    return appDelegate;
  });
