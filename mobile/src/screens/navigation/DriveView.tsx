import type { GuidanceView } from '@wide-berth/core';
import { memo, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppMap from '../../components/map/AppMap';
import { useLargeText } from '../../hooks/useTextScale';
import type { MapHandle } from '../../services/map';
import type { Course, Session } from '../../store/trip/slice';
import AlertBanner from './alerts/AlertBanner';
import ArrivalBar from './ArrivalBar';
import CurrentRoad from './CurrentRoad';
import DriveLayout from './DriveLayout';
import MapControls from './MapControls';
import TripBar from './TripBar';
import MessageCard from './turn/MessageCard';
import TurnCard from './turn/TurnCard';
import { useDrive } from './useDrive';
import { CLOSEST_ZOOM } from './useDriveMap';
import WarningStrip from './WarningStrip';

interface Props {
  course: Course;
  session: Session;
  view: GuidanceView;
}

const DriveView = ({ course, session, view }: Props): ReactElement => {
  const { t } = useTranslation(['navigation', 'map']);
  const map = useRef<MapHandle>(null);
  const [initialView] = useState({ centre: view.at, zoom: CLOSEST_ZOOM });
  const drive = useDrive(map, course, view);
  const largeText = useLargeText();
  const { units, voiceOn } = drive.settings;

  return (
    <DriveLayout
      contentKey={[view.phase, drive.online, ...drive.alerts.map(({ id }) => id)].join()}
      onMapInsets={drive.setInsets}
      map={
        <AppMap
          ref={map}
          accessibilityLabel={t('map')}
          initialView={initialView}
          insets={drive.insets}
          caption={t('map:routeOnly')}
          onUserMove={drive.onUserMove}
        />
      }
      head={
        drive.message ? (
          <MessageCard {...drive.message} />
        ) : (
          <TurnCard view={view} units={units} destinationLabel={course.destinationLabel} />
        )
      }
      banners={drive.alerts.map((alert) => (
        <AlertBanner key={alert.id} {...alert} />
      ))}
      mapControls={
        <MapControls
          view={view}
          units={units}
          voiceOn={voiceOn}
          following={drive.following}
          isOverview={drive.isOverview}
          onToggleVoice={drive.toggleVoice}
          onRepeat={drive.repeat}
          onOverview={drive.showOverview}
          onRecentre={drive.recentre}
        />
      }
      foot={
        view.phase === 'arrived' ? (
          <ArrivalBar course={course} session={session} units={units} onEnd={drive.endTrip} />
        ) : (
          <>
            <WarningStrip route={course.route} />
            {largeText && <CurrentRoad road={view.road} />}
            <TripBar
              leftM={view.leftM}
              leftS={view.leftS}
              units={units}
              liveTraffic={drive.liveTraffic}
              online={drive.online}
              onEnd={drive.endTrip}
              onRoutes={drive.openRoutes}
            />
          </>
        )
      }
    />
  );
};

export default memo(DriveView);
