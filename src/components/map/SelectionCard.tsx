import type { ReactElement } from 'react';

import { useBackButton } from '../../hooks/useBackButton';
import type { MapSelection } from '../../store/slices/mapSlice';
import { AlertMapCard } from '../alerts/AlertMapCard';
import { StationCard } from '../alerts/StationCard';
import { BoatCard } from '../boats/BoatCard';
import { ChartFeatureCard } from '../chart/ChartFeatureCard';

interface SelectionCardProps {
  selection: MapSelection;
  onClose: () => void;
}

export function SelectionCard({ selection, onClose }: SelectionCardProps): ReactElement {
  useBackButton(onClose);
  switch (selection.type) {
    case 'boat':
      return <BoatCard userId={selection.id} onClose={onClose} />;
    case 'safetyAlert':
      return <AlertMapCard alertId={selection.id} onClose={onClose} />;
    case 'station':
      return <StationCard stationId={selection.id} onClose={onClose} />;
    case 'chartFeature':
      return (
        <ChartFeatureCard
          feature={selection.feature}
          coordinates={selection.coordinates}
          onClose={onClose}
        />
      );
  }
}
