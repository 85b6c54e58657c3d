export * from './EndpointMarker';
export * from './MapLine';
export * from './MapMarker';
export * from './MarineMap';
export * from './OwnBoatMarker';
export * from './PositionPicker';
