import 'maplibre-gl/dist/maplibre-gl.css';

import { memo, useEffect, useRef, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { RendererProps } from '../renderer';
import { BrowserMap } from './BrowserMap';

const BrowserRenderer = (props: RendererProps): ReactElement => {
  const { mapStyle, offline } = props;
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<BrowserMap>(null);

  useEffect(() => map.current?.restyle(mapStyle), [mapStyle]);

  useEffect(() => {
    if (!offline) map.current?.retryTiles();
  }, [offline]);

  const create = useLatestCallback((element: HTMLElement) => new BrowserMap(element, props));
  useEffect(() => {
    map.current = container.current && create(container.current);
    return () => {
      map.current?.remove();
      map.current = null;
    };
  }, [create]);

  return <div ref={container} style={{ flex: 1 }} />;
};

export default memo(BrowserRenderer);
