import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {Page, SearchBox} from '~components';
import {TextControl} from '~components/controls/TextControl';
import {useDialogs} from '~context/DialogContext';
import {renderScreen} from './renderScreen';

const SEARCH_LABEL = 'Search by client or number';
const PLACEHOLDER = 'UTR or cheque number';
const LONG_TITLE = 'Clinic brand identity and reception signage';

function renderAtFontScale(fontScale, element) {
  const window = {width: 360, height: 780, scale: 2, fontScale};
  Dimensions.set({window, screen: window});
  return renderScreen(element);
}

describe('a search box', () => {
  test.each([
    [1, SEARCH_LABEL],
    [2, 'Search'],
  ])('at font scale %d shows "%s"', async (fontScale, expected) => {
    await renderAtFontScale(
      fontScale,
      <SearchBox placeholder={SEARCH_LABEL} onChange={jest.fn()} />,
    );

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveProp(
      'placeholder',
      expected,
    );
  });
});

describe('a text field', () => {
  const field = <TextControl label="Reference" placeholder={PLACEHOLDER} />;

  test('keeps a placeholder that fits', async () => {
    await renderAtFontScale(1, field);

    expect(screen.getByPlaceholderText(PLACEHOLDER)).toBeVisible();
    expect(screen.queryByText(PLACEHOLDER)).toBeNull();
  });

  test('shows a placeholder that is too wide as its hint', async () => {
    await renderAtFontScale(2, field);

    expect(screen.queryByPlaceholderText(PLACEHOLDER)).toBeNull();
    expect(screen.getByText(PLACEHOLDER)).toBeVisible();
  });
});

describe('a header', () => {
  test.each([
    [1, 1],
    [2, 2],
  ])(
    'at font scale %d limits its subtitle to %d lines',
    async (fontScale, lineCount) => {
      await renderAtFontScale(
        fontScale,
        <Page title="Invoices" subtitle="What you have billed" />,
      );

      expect(screen.getByText('What you have billed')).toHaveProp(
        'numberOfLines',
        lineCount,
      );
    },
  );

  test.each([
    ['Clinic brand identity', 1.3],
    [LONG_TITLE, 1],
  ])('enlarges the title "%s" at most %d times', async (title, multiplier) => {
    await renderAtFontScale(2, <Page title={title} />);

    expect(screen.getByText(title)).toHaveProp(
      'maxFontSizeMultiplier',
      multiplier,
    );
  });

  test('gives a long title a third line at font scale 2', async () => {
    await renderAtFontScale(2, <Page title={LONG_TITLE} />);

    expect(screen.getByText(LONG_TITLE)).toHaveProp('numberOfLines', 3);
  });
});

describe('a toast', () => {
  const MESSAGE = 'Meera assigned you a task';
  let dialogs;

  const BoardPage = () => {
    dialogs = useDialogs();

    return <Page title="Board" />;
  };

  async function renderToastRow(fontScale) {
    await renderAtFontScale(fontScale, <BoardPage />);
    act(() =>
      dialogs.showToast({
        message: MESSAGE,
        action: {label: 'Open', onPress: jest.fn()},
      }),
    );
    let element = screen.getByText(MESSAGE);
    while (element.type !== 'View') {
      element = element.parent;
    }
    return element;
  }

  test('keeps its action beside the message at font scale 1', async () => {
    expect(await renderToastRow(1)).not.toHaveStyle({flexWrap: 'wrap'});
  });

  test('lets its action wrap below the message at font scale 2', async () => {
    expect(await renderToastRow(2)).toHaveStyle({flexWrap: 'wrap'});
  });
});
