import { runInNewContext } from 'node:vm';

import * as swiftUi from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import mapValues from 'lodash/mapValues';

import { buildActivityContent } from '@/features/jobs/activityContent';
import { buildSnapshot } from '@/features/marketPulse/snapshot';
import { createJob } from '@test/coinFixtures';
import { buildSnapshotInputs } from '@test/marketPulseFixtures';

import { palettes } from '../palette';
import { JobActivityLayout } from './JobActivityLayout';
import { MarketPulseLayout } from './MarketPulseLayout';

/** Like the widget extension, evaluates `layoutSource` with `@expo/ui` and JSX as its only globals. */
function evaluateLayout(layoutSource, props, environment) {
  const jsxRuntime = jest.requireActual('../../node_modules/expo-widgets/bundle/jsx-runtime-stub');
  const globals = { ...mapValues(swiftUi, (_view, name) => name), ...modifiers, ...jsxRuntime };
  return runInNewContext(`(${layoutSource})`, globals)(props, environment);
}

function listNodes(node) {
  return node?.props ? [node, ...[node.props.children].flat().flatMap(listNodes)] : [];
}

function listProps(tree, viewName) {
  return listNodes(tree).flatMap(({ type, props }) => (type === viewName ? [props] : []));
}

function listTexts(tree) {
  return listProps(tree, 'Text').map(({ children }) => children);
}

describe('MarketPulseLayout', () => {
  function renderWidget(environment, inputs) {
    const snapshot = buildSnapshot(buildSnapshotInputs(inputs));
    const props = { snapshot, palettes, url: 'soglia:///market' };
    return evaluateLayout(MarketPulseLayout, props, environment);
  }

  test.each([
    ['systemSmall', 0],
    ['systemMedium', 2],
  ])('%s shows the figures and %i bars', (widgetFamily, expectedBarCount) => {
    const tree = renderWidget({ widgetFamily });
    expect(listTexts(tree)).toEqual(
      expect.arrayContaining(['Pigneto', '€4,000/m²', '▲ +2.5% in a year', '3 new matches']),
    );
    expect(listProps(tree, 'RoundedRectangle')).toHaveLength(expectedBarCount);
    expect(tree.props.modifiers).toContainEqual(modifiers.widgetURL('soglia:///market'));
  });

  test('follows the dark scheme', () => {
    expect(renderWidget({ colorScheme: 'dark' }).props.modifiers).toContainEqual(
      modifiers.containerBackground('#171717', 'widget'),
    );
  });

  test('shows the next step when signed out', () => {
    const tree = renderWidget({ widgetFamily: 'systemMedium' }, { isSignedIn: false });
    expect(listTexts(tree)).toEqual(['Market pulse', 'Sign in to follow prices in your zone.']);
  });

  test('draws a placeholder without props', () => {
    expect(evaluateLayout(MarketPulseLayout, {}, {}).type).toBe('Image');
  });
});

describe('JobActivityLayout', () => {
  const content = buildActivityContent(createJob({ progress: 0.4 }), 'en');
  const colors = { background: 'black', title: 'white', detail: 'gray', running: 'orange' };

  test('shows the progress on the lock screen and in the Dynamic Island', () => {
    const { banner, compactTrailing } = evaluateLayout(JobActivityLayout, { content, colors }, {});
    expect(listProps(banner, 'ProgressView')).toMatchObject([{ value: 0.4 }]);
    expect(listTexts(compactTrailing)).toEqual(['40%']);
  });

  test('a stale activity replaces the progress with the next step', () => {
    const { banner } = evaluateLayout(JobActivityLayout, { content, colors }, { isStale: true });
    expect(listProps(banner, 'ProgressView')).toEqual([]);
    expect(listTexts(banner)).toEqual(['Appraising your home', 'It may be ready. Tap to check.']);
  });
});
