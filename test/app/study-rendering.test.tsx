import { launchAsLearner } from '@/test/support/app';
import { answerKnow, findCard } from '@/test/support/word-study';

const mockOnHomeRender = jest.fn();

jest.mock('@/app/screens/home/home-screen', () => {
  const { createElement, Profiler } = jest.requireActual('react');
  const { HomeScreen } = jest.requireActual('@/app/screens/home/home-screen');
  return {
    HomeScreen: () =>
      createElement(
        Profiler,
        { id: 'home', onRender: mockOnHomeRender },
        createElement(HomeScreen),
      ),
  };
});

it('does not re-render Home for an answer', async () => {
  const app = await launchAsLearner();
  await app.findByText(/Listening · /);
  // Offline, no server reply can re-render Home during the answers.
  app.device.setOnline(false);
  await app.pressButton('Start studying');
  await answerKnow(app, ['schoolbag']);
  await findCard(app, 'book');
  mockOnHomeRender.mockClear();

  await answerKnow(app, ['book', 'pencil', 'pen', 'ruler']);
  await app.findByRole('button', { name: 'Check in' });

  expect(mockOnHomeRender).not.toHaveBeenCalled();
});
