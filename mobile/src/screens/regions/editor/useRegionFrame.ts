import {
  boundsOf,
  boxAround,
  boxHolds,
  boxSize,
  centreOf,
  toLonLat,
  UK_BBOX,
  type Bbox,
  type LonLat,
} from '@wide-berth/core';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import type { Size } from '../../../hooks/useLayoutSize';
import type { MapHandle, ScreenPoint } from '../../../services/map';
import { useAppStore } from '../../../store/hooks';
import { selectFix } from '../../../store/slices/location';
import type { AppState } from '../../../store/types';
import { cornersOf, fitFrame, frameBetween, type Frame } from './frame';

const FIRST_SIDE_KM = 30;
const MIDDLE_OF_BRITAIN: LonLat = [-2.5, 54];
const MARGIN = 32;
/** Clears the buttons along the top of the map. */
const TOP_MARGIN = 76;

export interface RegionFrame {
  bbox: Bbox;
  frame: Frame;
  sideKm: number;
  resize(sideKm: number): void;
  drag(anchor: ScreenPoint, finger: ScreenPoint): void;
  onUserMove(): void;
  onViewportChange(): void;
}

function firstBox(state: AppState): Bbox {
  const fix = selectFix(state);
  const centre = fix && boxHolds(UK_BBOX, toLonLat(fix)) ? toLonLat(fix) : MIDDLE_OF_BRITAIN;
  return boxAround(centre, { widthKm: FIRST_SIDE_KM, heightKm: FIRST_SIDE_KM });
}

/** A rectangle that stays put on screen, and the part of the map that lies under it. */
export function useRegionFrame(map: RefObject<MapHandle | null>, stage: Size): RegionFrame {
  const store = useAppStore();
  const safe = useSafeAreaInsets();
  const margins = {
    top: safe.top + TOP_MARGIN,
    right: safe.right + MARGIN,
    bottom: MARGIN,
    left: MARGIN,
  };
  const [bbox, setBbox] = useState(() => firstBox(store.getState()));
  const [drawn, setDrawn] = useState<{ frame: Frame; stage: Size } | null>(null);
  const frame = drawn?.stage === stage ? drawn.frame : fitFrame(bbox, stage, margins).frame;
  const movedByHand = useRef(false);

  const place = (box: Bbox): void => {
    const { zoom } = fitFrame(box, stage, margins);
    movedByHand.current = false;
    map.current?.moveTo(centreOf(box), { zoom, insets: margins, animated: false });
  };

  const readUnder = async (rectangle: Frame): Promise<void> => {
    const handle = map.current;
    if (handle)
      setBbox(
        boundsOf(
          await Promise.all(
            cornersOf(rectangle, stage).map((corner) => handle.coordinateAt(corner)),
          ),
        ),
      );
  };

  // Turning the phone keeps the chosen area.
  const refit = useLatestCallback(() => place(bbox));
  useEffect(() => refit(), [refit, stage]);

  const { widthKm, heightKm } = boxSize(bbox);
  const sideKm = Math.max(widthKm, heightKm);
  return {
    bbox,
    frame,
    sideKm,
    resize(wantedKm) {
      const scale = wantedKm / sideKm;
      const box = boxAround(centreOf(bbox), {
        widthKm: widthKm * scale,
        heightKm: heightKm * scale,
      });
      setDrawn(null);
      setBbox(box);
      place(box);
    },
    drag(anchor, finger) {
      const dragged = frameBetween(anchor, finger, stage, margins);
      setDrawn({ frame: dragged, stage });
      void readUnder(dragged);
    },
    onUserMove() {
      movedByHand.current = true;
    },
    onViewportChange() {
      if (movedByHand.current) void readUnder(frame);
      movedByHand.current = false;
    },
  };
}
