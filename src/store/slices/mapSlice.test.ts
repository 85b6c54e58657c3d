import { mapFocusRequested, mapSlice, mapStyleChanged, overlayToggled } from './mapSlice';

function reduceActions(...actions) {
  return actions.reduce(mapSlice.reducer, mapSlice.getInitialState());
}

describe('mapSlice', () => {
  it.each([
    ['nautical', 'depth'],
    ['seamarks', 'aids'],
  ])('choosing the %s style turns on the %s overlay', (style, overlay) => {
    const state = reduceActions(overlayToggled({ overlay, isOn: false }), mapStyleChanged(style));

    expect(state.overlays[overlay]).toBe(true);
  });

  it('stops following when a focus is requested', () => {
    expect(reduceActions(mapFocusRequested([{ lat: 1, lon: 2 }])).followTarget).toBeNull();
  });

  it('ignores a focus request with no points', () => {
    expect(reduceActions(mapFocusRequested([]))).toEqual(mapSlice.getInitialState());
  });
});
