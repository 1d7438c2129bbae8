import { expect, test } from '@jest/globals';
import { reviewEndpoints } from '@rumfa/contract/reviews/endpoints';
import type { Review } from '@rumfa/contract/reviews/schemas';
import { screen } from '@testing-library/react-native';

import { createWorkplacePorts, pressControl, renderApp, typeText } from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const REVIEW: Review = {
  id: '00000000-0000-4000-8000-000000000072',
  branchId: WORKPLACE.branchId,
  customerName: 'Tunde Bakare',
  purchase: { type: 'order', id: '00000000-0000-4000-8000-000000000010', label: 'Order #1042' },
  rating: 4,
  text: 'Great jollof.',
  reply: null,
  repliedAt: null,
  createdAt: NOW.toISOString(),
};

async function renderReviews(url: string) {
  const ports = createWorkplacePorts();
  const counts = { reviewCount: 1, unansweredCount: 1 };
  ports.backend.setResponse(reviewEndpoints.ratingSummary, {
    average: 4,
    ...counts,
    distribution: [{ rating: 4, ...counts }],
  });
  ports.backend.setResponse(reviewEndpoints.reviewList, { items: [REVIEW], nextCursor: null });
  ports.backend.setResponse(reviewEndpoints.reviewDetail, REVIEW);
  await renderApp(url, ports);
  return ports;
}

test('the list is requested with both chosen filters', async () => {
  const ports = await renderReviews('/reviews');
  await pressControl('Unanswered 1', 'tab');
  await pressControl('4 stars', 'tab');

  expect(ports.backend.getRequests(reviewEndpoints.reviewList).at(-1)).toMatchObject({
    query: { filter: 'unanswered', rating: 4 },
  });
});

test('a reply of 501 emoji is refused before it is sent', async () => {
  const ports = await renderReviews(`/reviews/${REVIEW.id}`);
  await pressControl('Reply');
  await typeText('Your reply', '🙏'.repeat(501));
  await pressControl('Post reply');

  expect(screen.getByText('501 of 500 characters. Shorten your reply.')).toBeOnTheScreen();
  expect(ports.backend.getRequests(reviewEndpoints.reviewReplySave)).toEqual([]);
});

test('closing the sheet keeps the typed reply', async () => {
  await renderReviews('/reviews');
  await pressControl('Reply');
  await typeText('Your reply', 'Thank you for');
  await pressControl('Close');
  await pressControl('Reply');

  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Thank you for');
});
