import { AppRegistry, NativeModules } from 'react-native';
import { buildForecast, buildLocation } from '../../../../test/builders';
import { SPECIAL_NAMES } from '../../../../test/specialNames';
import {
  buildTestSnapshot,
  type SnapshotOptions,
} from '../../../../test/widgetSnapshot';
import { colors } from '../../../theme/colors';
import { createAndroidWidgetPublisher } from '../createAndroidWidgetPublisher';

// Only the native module is replaced, so each view passes through the library's own tree builder.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName: string) => [
      { widgetName, widgetId: 1, width: 320, height: 160 },
    ],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

interface WidgetTree {
  props: { text?: string; svgString?: string };
  children: WidgetTree[];
}

const NOW = Date.parse('2027-10-09T15:48+02:00');

const drawWidgetById: jest.Mock = NativeModules.AndroidWidget.drawWidgetById;
const publisher = createAndroidWidgetPublisher({ getNow: () => NOW });

function getDrawnTree(widgetName: string): WidgetTree {
  const [config] = drawWidgetById.mock.calls.find(
    ([, name]) => name === widgetName,
  );
  return config.light;
}

function listPropValues(
  { props, children }: WidgetTree,
  name: keyof WidgetTree['props'],
): string[] {
  const childValues = children.flatMap(child => listPropValues(child, name));
  return props[name] ? [props[name], ...childValues] : childValues;
}

async function runWidgetTask(
  widgetAction: string,
  options?: SnapshotOptions,
): Promise<void> {
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  publisher.registerSnapshotLoader(async () => buildTestSnapshot(options));
  const [, getTask] = registerTask.mock.calls[0];
  await getTask()({
    widgetAction,
    widgetName: 'TodayWidget',
    width: 160,
    height: 160,
  });
}

beforeEach(() => jest.clearAllMocks());

const STORM_FORECAST = buildForecast({
  getHourOverrides: () => ({ weatherCode: 95 }),
});

test.each<[string, string, SnapshotOptions]>([
  ['TodayWidget', 'Sat 9', {}],
  ['TodayWidget', 'Thunderstorm', { forecast: STORM_FORECAST }],
  ['TodayWidget', 'needs weather data', { forecast: null }],
  ['TodayWidget', 'No hunting ground', { location: null }],
  ['ThreeDayWidget', 'Mon 11', { isPremium: true }],
  [
    'ThreeDayWidget',
    'Thunderstorm',
    { isPremium: true, forecast: STORM_FORECAST },
  ],
  ['ThreeDayWidget', 'needs weather data', { isPremium: true, forecast: null }],
  ['ThreeDayWidget', 'No hunting ground', { location: null }],
  ['ThreeDayWidget', 'Part of Highseat Premium.', {}],
])(
  'builds %s with the text "%s"',
  async (widgetName, expectedText, options) => {
    await publisher.publish(buildTestSnapshot(options));

    expect(listPropValues(getDrawnTree(widgetName), 'text')).toContain(
      expectedText,
    );
  },
);

test('draws one ring per date in the colour of its band', async () => {
  const goodRing = expect.stringContaining(colors.scoreGood);

  await publisher.publish(buildTestSnapshot({ isPremium: true }));

  expect(listPropValues(getDrawnTree('ThreeDayWidget'), 'svgString')).toEqual([
    goodRing,
    goodRing,
    goodRing,
  ]);
});

test.each(['TodayWidget', 'ThreeDayWidget'])(
  'a tap on %s opens Today',
  async widgetName => {
    await publisher.publish(buildTestSnapshot());

    expect(getDrawnTree(widgetName).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'highseat://today' },
    });
  },
);

test.each(SPECIAL_NAMES)(
  'both widgets show the name %s unchanged',
  async name => {
    await publisher.publish(
      buildTestSnapshot({ location: buildLocation({ name }) }),
    );

    expect(listPropValues(getDrawnTree('TodayWidget'), 'text')).toContain(name);
    expect(listPropValues(getDrawnTree('ThreeDayWidget'), 'text')).toContain(
      name,
    );
  },
);

test.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])(
  '%s renders the entry for the current time',
  async widgetAction => {
    await runWidgetTask(widgetAction, { now: '2027-10-08T22:50+02:00' });

    expect(listPropValues(getDrawnTree('TodayWidget'), 'text')).toContain(
      'Sat 9',
    );
  },
);
