import { act, fireEvent, screen } from '@testing-library/react-native';

import { CodedError } from '@/services/coded-error';

import { advanceTime, waitForScreen } from '../advance-time';
import { renderApp } from '../render-app';

const MEMO = {
  source: 'voice',
  title: 'Monday memo',
  body: 'Call the printer company. The budget review moved to Friday.',
  clipDurationsSec: [20],
  categoryName: 'Finance',
};
const NOTE = {
  title: 'Lunch',
  body: 'Menu du café on the third floor.',
  createdAt: Date.UTC(2020, 0, 1),
};
const QUESTION = 'What did I note about the budget?';

async function launchWithItems(tabName) {
  const app = await renderApp({ items: [MEMO, NOTE] });
  await app.waitForIdleQueue();
  if (tabName) await app.selectTab(tabName);
  return app;
}

async function askQuestion({ fill, press }, question = QUESTION) {
  await fill('Ask a question', question);
  await press('Send question');
}

function getResultTitles() {
  return screen.getByTestId('search-results').props.data.map((hit) => hit.item.title);
}

describe('Search', () => {
  it('highlights the original spelling of a match', async () => {
    const { fill } = await launchWithItems('Search');
    await fill('Search your items', 'cafe');
    expect(screen.getByTestId('highlight')).toHaveTextContent('café');
  });

  it('searches only once typing has paused', async () => {
    await launchWithItems('Search');
    fireEvent.changeText(screen.getByLabelText('Search your items'), 'cafe');
    await advanceTime(100);
    expect(getResultTitles()).toEqual(['Monday memo', 'Lunch']);
  });

  it('offers Meaning when no keyword matches', async () => {
    const { fill, press } = await launchWithItems('Search');
    await fill('Search your items', 'budget forecast');
    expect(screen.getByText('No matches.')).toBeOnTheScreen();

    await press('Search by meaning');

    expect(getResultTitles()[0]).toBe('Monday memo');
  });

  it.each([
    ['Source', 'Note', 'Lunch'],
    ['Date', 'Past week', 'Monday memo'],
    ['Category', /^Finance/, 'Monday memo'],
  ])('browses by %s with an empty query', async (filterName, optionName, expectedTitle) => {
    const { press } = await launchWithItems('Search');
    await press(filterName);
    await press(optionName);
    expect(getResultTitles()).toEqual([expectedTitle]);
  });

  it('drops an item that was deleted while another tab was selected', async () => {
    const { press, selectTab } = await launchWithItems('Search');
    await selectTab('Home');
    await press(/^Lunch/);
    await press('More actions');
    await press('Delete');
    await press('Delete item');

    await selectTab('Search');

    expect(getResultTitles()).toEqual(['Monday memo']);
  });

  it('lists the items of a category that is pressed on an item', async () => {
    const { press } = await launchWithItems();
    await press(/^Monday memo/);
    await press('Finance');
    expect(getResultTitles()).toEqual(['Monday memo']);
  });
});

describe('Ask', () => {
  it('offers keyword search, at no cost, when nothing is found', async () => {
    const app = await launchWithItems('Ask');
    await askQuestion(app, 'When is the eclipse?');
    expect(screen.getByText("I couldn't find this in your saved items.")).toBeOnTheScreen();
    expect(screen.getByText('5 of 5 left today')).toBeOnTheScreen();

    await app.press('Search by keyword');

    expect(screen.getByLabelText('Search your items')).toHaveDisplayValue('eclipse');
  });

  it('spends one question on a double tap', async () => {
    const { fill } = await launchWithItems('Ask');
    await fill('Ask a question', QUESTION);

    const button = screen.getByRole('button', { name: 'Send question' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await waitForScreen();

    expect(screen.getByText('4 of 5 left today')).toBeOnTheScreen();
  });

  it('spends nothing on a question that is cancelled', async () => {
    const app = await launchWithItems('Ask');
    const answer = app.services.localAI.answerQuestion;
    app.services.localAI.answerQuestion = (request) =>
      new Promise((resolve) => setTimeout(() => resolve(answer(request)), 5_000));
    await askQuestion(app);

    await app.press('Cancel');
    await advanceTime(5_000);

    expect(screen.getByText('5 of 5 left today')).toBeOnTheScreen();
  });

  it('answers on a retry after the model was busy', async () => {
    const app = await launchWithItems('Ask');
    jest
      .spyOn(app.services.localAI, 'answerQuestion')
      .mockRejectedValueOnce(new CodedError('modelBusy', 'busy'));
    await askQuestion(app);

    await app.press('Try again');

    expect(screen.getByText('1 source')).toBeOnTheScreen();
  });

  it('answers only from the item that it was opened for', async () => {
    const app = await launchWithItems();
    await app.press(/^Lunch/);
    await app.press('More actions');
    await app.press('Ask about this item');

    await askQuestion(app);

    expect(screen.getByText('About “Lunch”')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Source 1: Monday memo/ })).toBeNull();
  });

  it('says that a cited item was deleted', async () => {
    const app = await launchWithItems('Ask');
    await askQuestion(app);
    await app.press(/^Source 1/);

    await app.press('More actions');
    await app.press('Delete');
    await app.press('Delete item');

    expect(screen.getByText('This item was deleted.')).toBeOnTheScreen();
  });

  it('shows suggestions again after the conversation is cleared', async () => {
    const app = await launchWithItems('Ask');
    await askQuestion(app);

    await app.press('Clear conversation');
    await app.press('Clear');

    expect(screen.getByText('Try asking')).toBeOnTheScreen();
  });

  it('clears a question that failed with the conversation', async () => {
    const app = await launchWithItems('Ask');
    await askQuestion(app);
    jest
      .spyOn(app.services.localAI, 'answerQuestion')
      .mockRejectedValueOnce(new CodedError('modelBusy', 'busy'));
    await askQuestion(app);

    await app.pressInOrder('Clear conversation', 'Clear');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('links to keyword search while AI is unavailable', async () => {
    const { services, changeLifecycle, press } = await launchWithItems('Ask');
    services.localAI.availability = { isAvailable: false, reason: 'disabledInSystemSettings' };
    await changeLifecycle('active');

    await press('Search by keyword');

    expect(screen.getByLabelText('Search your items')).toBeOnTheScreen();
  });
});
