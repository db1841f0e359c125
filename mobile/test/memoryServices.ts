import { listMap } from '../../dev/app/listMap';
import { MemoryBackend, type Records } from './memoryBackend';
import {
  MemoryFiles,
  MemoryLocation,
  MemoryNetwork,
  MemorySpeech,
  MemoryStorage,
  MemoryWake,
} from './memoryDevice';
import { storedRecords, type DeviceData } from './storedRecords';

export const memoryServices = (data: DeviceData = {}, records?: Partial<Records>) => ({
  backend: new MemoryBackend(records),
  files: new MemoryFiles(),
  location: new MemoryLocation(),
  map: listMap,
  network: new MemoryNetwork(),
  speech: new MemorySpeech(),
  storage: new MemoryStorage(storedRecords(data)),
  wake: new MemoryWake(),
});
