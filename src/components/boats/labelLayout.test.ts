import { calculateMarkerBounds, chooseLabelSides, createCenteredBox } from './labelLayout';

const SIZE = { symbolSize: 32, labelWidth: 100 };

function buildBoat(userId, x, y) {
  return { userId, center: { x, y }, ...SIZE };
}

describe('chooseLabelSides', () => {
  it('puts the label of an isolated boat below it', () => {
    expect(chooseLabelSides([buildBoat('maya', 0, 0)], [])).toEqual({ maya: 'below' });
  });

  it('moves the later of two overlapping labels above its boat', () => {
    const boats = [buildBoat('maya', 0, 0), buildBoat('jonah', 80, 0)];

    expect(chooseLabelSides(boats, [])).toEqual({ maya: 'below', jonah: 'above' });
  });

  it("moves a label off a later boat's symbol", () => {
    const boats = [buildBoat('maya', 0, 0), buildBoat('jonah', 0, 40)];

    expect(chooseLabelSides(boats, []).maya).toBe('above');
  });

  it('puts a label beside a boat with obstacles above and below', () => {
    const obstacles = [-40, 40].map(y => createCenteredBox({ x: 0, y }, 32));

    expect(chooseLabelSides([buildBoat('maya', 0, 0)], obstacles).maya).toBe('right');
  });

  it('omits a label that has no free side', () => {
    const obstacles = [createCenteredBox({ x: 0, y: 0 }, 100)];

    expect(chooseLabelSides([buildBoat('maya', 0, 0)], obstacles).maya).toBeNull();
  });
});

describe('calculateMarkerBounds', () => {
  it.each([
    ['below', { left: -50, top: -16, right: 50, bottom: 38 }],
    ['left', { left: -116, top: -16, right: 16, bottom: 16 }],
    [null, { left: -16, top: -16, right: 16, bottom: 16 }],
  ])('encloses the symbol and a label on side %s', (side, expected) => {
    expect(calculateMarkerBounds(SIZE, side)).toEqual(expected);
  });
});
