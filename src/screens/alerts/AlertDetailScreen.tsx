import type { WatchAlert } from '@pipit/domain/alertFeed';
import { getAlertPosition } from '@pipit/domain/alertPosition';
import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { AlertLoader } from './AlertLoader';
import { AlertMap } from './AlertMap';
import { AlertPanel } from './AlertPanel';
import { NoPositionNotice } from './NoPositionNotice';

export function AlertDetailScreen({
  route,
}: ScreenProps<'AlertDetail'>): ReactNode {
  return (
    <AlertLoader
      {...route.params}
      renderAlert={alert => <AlertDetail alert={alert} />}
    />
  );
}

function AlertDetail({ alert }: { alert: WatchAlert }): ReactNode {
  const position = getAlertPosition(alert);
  if (position) {
    return <AlertMap alert={alert} position={position} />;
  }
  return (
    <Screen header={<Header title="Alert" />} isScrollable={false}>
      <NoPositionNotice
        tone="info"
        message="The watch hadn’t sent a position yet."
      />
      <AlertPanel alert={alert} />
    </Screen>
  );
}
