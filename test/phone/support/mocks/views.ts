const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 700 };
const SVG_ELEMENTS = ['Svg', 'Circle', 'Ellipse', 'G', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];

/** Native views, which hold no device state. */
export function mockViews() {
  jest.doMock('react-native-svg', () => ({
    __esModule: true,
    default: 'Svg',
    ...Object.fromEntries(SVG_ELEMENTS.map((name) => [name, name])),
  }));

  jest.doMock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
  );

  // FlashList's own jestSetup.js mocks these too, but also replaces the list with an export that does not exist.
  jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => LIST_LAYOUT,
    measureFirstChildLayout: () => LIST_LAYOUT,
    measureItemLayout: () => ({ ...LIST_LAYOUT, height: 100 }),
  }));
}
