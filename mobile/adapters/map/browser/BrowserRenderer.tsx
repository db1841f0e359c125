import 'maplibre-gl/dist/maplibre-gl.css';

import { memo, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { RendererProps } from '../renderer';
import { BrowserMap } from './BrowserMap';

const BrowserRenderer = (props: RendererProps): ReactElement => {
  const { mapStyle, offline, interactive } = props;
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<BrowserMap>(null);

  useEffect(() => map.current?.restyle(mapStyle), [mapStyle]);

  useEffect(() => {
    if (!offline) map.current?.retryTiles();
  }, [offline]);

  const create = useEffectEvent((element: HTMLElement) => new BrowserMap(element, props));
  useEffect(() => {
    map.current = container.current && create(container.current);
    return () => {
      map.current?.remove();
      map.current = null;
    };
  }, []);

  return <div ref={container} style={{ flex: 1, pointerEvents: interactive ? 'auto' : 'none' }} />;
};

export default memo(BrowserRenderer);
