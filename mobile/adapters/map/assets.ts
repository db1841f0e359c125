import bold0 from '../../assets/map/bold-0-255.pbf';
import bold256 from '../../assets/map/bold-256-511.pbf';
import bold7680 from '../../assets/map/bold-7680-7935.pbf';
import bold8192 from '../../assets/map/bold-8192-8447.pbf';
import regular0 from '../../assets/map/regular-0-255.pbf';
import regular256 from '../../assets/map/regular-256-511.pbf';
import regular7680 from '../../assets/map/regular-7680-7935.pbf';
import regular8192 from '../../assets/map/regular-8192-8447.pbf';
import spriteIndex from '../../assets/map/sprite.json';
import spriteSheet from '../../assets/map/sprite.sheet';

/** Bundled files, by the name that MapLibre asks for. One sharp sheet of icons serves every screen. */
export const BUNDLED_FILES: Record<string, number> = {
  'bold-0-255.pbf': bold0,
  'bold-256-511.pbf': bold256,
  'bold-7680-7935.pbf': bold7680,
  'bold-8192-8447.pbf': bold8192,
  'regular-0-255.pbf': regular0,
  'regular-256-511.pbf': regular256,
  'regular-7680-7935.pbf': regular7680,
  'regular-8192-8447.pbf': regular8192,
  'sprite.png': spriteSheet,
  'sprite@2x.png': spriteSheet,
};

export const JSON_FILES: Record<string, object> = {
  'sprite.json': spriteIndex,
  'sprite@2x.json': spriteIndex,
};
