import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/src/AndroidWidget';

import { buildSnapshot } from '@/features/marketPulse/snapshot';
import { buildSnapshotInputs } from '@test/marketPulseFixtures';

import { marketWidget, registerWidgetTask } from './marketWidget';

jest.mock('react-native-android-widget', () =>
  jest.requireActual('react-native-android-widget/src'),
);
jest.mock('react-native-android-widget/src/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn(async () => []) },
}));
jest.mock('expo-linking', () => ({ createURL: (path) => `soglia://${path}` }));
jest.mock('@/platform/secureStore', () => ({
  deviceSecureStore: jest.requireActual('@test/fakeServices').createFakeServices().secureStore,
}));

const SNAPSHOT = buildSnapshot(buildSnapshotInputs());

function listNodes(tree) {
  return [tree, ...(tree.children ?? []).flatMap(listNodes)];
}

function listTexts(tree) {
  return listNodes(tree).flatMap(({ props }) => props.text ?? []);
}

function getDrawnTrees() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

async function runHeadlessTask(width) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTask();
  const runTask = registerTask.mock.lastCall[1]();
  await runTask({ widgetAction: 'WIDGET_ADDED', widgetName: 'MarketPulse', widgetId: 1, width });
  return getDrawnTrees();
}

beforeEach(() =>
  jest.requireMock('@/platform/secureStore').deviceSecureStore.removeItem('marketSnapshot'),
);

test('before the first launch, the widget opens the app', async () => {
  const { light } = await runHeadlessTask(150);
  expect(light.props.clickActionData).toEqual({ uri: 'soglia:///' });
});

test('the headless task draws the stored snapshot in both schemes', async () => {
  await marketWidget.showSnapshot(SNAPSHOT);
  const { light, dark } = await runHeadlessTask(150);
  const expectedTexts = [
    'Pigneto',
    '€4,000/m²',
    '▲ +2.5% in a year',
    SNAPSHOT.figures.source,
    '3 new matches',
  ];
  expect([listTexts(light), listTexts(dark)]).toEqual([expectedTexts, expectedTexts]);
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFFFF', '#171717']);
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'soglia:///market' },
  });
});

test.each([
  [150, []],
  [320, [54, 72]],
])('a width of %i has bars of heights %j', async (width, expectedHeights) => {
  await marketWidget.showSnapshot(SNAPSHOT);
  const { light } = await runHeadlessTask(width);
  const bars = listNodes(light).filter(({ props }) => props.width === 9);
  expect(bars.map(({ props }) => props.height)).toEqual(expectedHeights);
});

test('a snapshot redraws the widgets on the home screen', async () => {
  AndroidWidget.getWidgetInfo.mockResolvedValueOnce([{ widgetId: 1, width: 320 }]);
  await marketWidget.showSnapshot(buildSnapshot(buildSnapshotInputs({ isSignedIn: false })));
  expect(listTexts(getDrawnTrees().light)).toEqual([
    'Market pulse',
    'Sign in to follow prices in your zone.',
  ]);
});
