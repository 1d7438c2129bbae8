import { expect, jest, test } from '@jest/globals';
import { BYTES_PER_MEGABYTE } from '@rumfa/contract/media/schemas';
import { reelEndpoints } from '@rumfa/contract/reels/endpoints';
import type { Reel } from '@rumfa/contract/reels/schemas';
import { serviceEndpoints } from '@rumfa/contract/services/endpoints';
import { DEFAULT_SERVICE_FIELDS } from '@rumfa/contract/services/schemas';
import { screen } from '@testing-library/react-native';

import {
  advanceTimers,
  createWorkplacePorts,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { NOW, WORKPLACE } from './support/workplace-fixtures';

const REEL: Reel = {
  id: '00000000-0000-4000-8000-000000000080',
  branchId: WORKPLACE.branchId,
  videoUrl: '/media/video.mp4',
  thumbUrl: '/media/cover.jpg',
  caption: 'Firewood jollof',
  linkedItem: null,
  status: 'live',
  rejectReason: null,
  views: 1204,
  createdAt: NOW.toISOString(),
};
const PICKED_VIDEO = {
  uri: 'file:///picked.mp4',
  durationSeconds: 20,
  sizeBytes: 30 * BYTES_PER_MEGABYTE,
};

function createReelPorts(workplace = {}) {
  const ports = createWorkplacePorts(workplace);
  ports.backend.setResponse(reelEndpoints.reelList, { items: [REEL], nextCursor: null });
  ports.backend.setResponse(reelEndpoints.reelDetail, REEL);
  ports.backend.setResponse(reelEndpoints.reelCreate, REEL);
  ports.localFiles.uploadFile.mockResolvedValue({ status: 200, body: '{"url":"/media/upload"}' });
  const videos = {
    ...ports.videos,
    pickVideo: jest.fn(async () => PICKED_VIDEO),
    extractFrames: async () => ['file:///frame-1.jpg', 'file:///frame-2.jpg'],
    compressVideo: jest.fn(async () => 'file:///compressed.mp4'),
  };
  return { ...ports, videos };
}

async function pickVideo(ports) {
  await renderApp('/reels/new', ports);
  await pressControl('Choose a video');
}

function getUploadedUris({ localFiles }) {
  return localFiles.uploadFile.mock.calls.map(([{ fileUri }]) => fileUri);
}

test('a reel opens from the grid and plays on a tap', async () => {
  await renderApp('/reels', createReelPorts());
  await pressControl(/1,204 views/);
  await pressControl('Play video');

  expect(screen.getByLabelText('Video player')).toBeOnTheScreen();
});

test('a manager cannot promote a reel', async () => {
  await renderApp(`/reels/${REEL.id}`, createReelPorts({ role: 'manager' }));

  expect(await screen.findByText('Firewood jollof')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Promote this reel' })).not.toBeOnTheScreen();
});

test('posting uploads the compressed video and the chosen cover', async () => {
  const ports = createReelPorts();
  await pickVideo(ports);
  await pressControl('Cover 2', 'radio');
  await pressControl('Post reel');

  expect(getUploadedUris(ports)).toEqual(['file:///compressed.mp4', 'file:///frame-2.jpg']);
});

test('posting sends the linked service', async () => {
  const ports = createReelPorts({ category: 'salon' });
  const service = {
    ...DEFAULT_SERVICE_FIELDS,
    id: 'service-id',
    branchId: WORKPLACE.branchId,
    name: 'Braids',
    priceKobo: 800_000,
  };
  ports.backend.setResponse(serviceEndpoints.serviceList, { items: [service], nextCursor: null });
  await pickVideo(ports);
  await pressControl(/Link a product or service/);
  await pressControl(/Braids/);
  await pressControl('Post reel');

  expect(ports.backend.getRequests(reelEndpoints.reelCreate)).toMatchObject([
    { body: { link: { type: 'service', id: service.id } } },
  ]);
});

test('a retry after a failed cover upload does not send the video again', async () => {
  const ports = createReelPorts();
  ports.localFiles.uploadFile
    .mockResolvedValueOnce({ status: 200, body: '{"url":"/media/video.mp4"}' })
    .mockResolvedValueOnce({ status: 500, body: '{"code":"server_fault","message":"Failed."}' });
  await pickVideo(ports);
  await pressControl('Post reel');
  await pressControl('Try again');

  expect(getUploadedUris(ports)).toEqual([
    'file:///compressed.mp4',
    'file:///frame-1.jpg',
    'file:///frame-1.jpg',
  ]);
});

test('cancelling an upload returns to the draft and keeps its files', async () => {
  const ports = createReelPorts();
  ports.localFiles.uploadFile.mockImplementation(({ signal, onProgress }) => {
    onProgress(0.4);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  await pickVideo(ports);
  await pressControl('Post reel');
  await screen.findByText('40%');
  await pressControl('Cancel');

  expect(screen.getByRole('button', { name: 'Post reel' })).toBeEnabled();
  expect(ports.localFiles.deleteFile).not.toHaveBeenCalled();
});

test('a caption typed while the video is being read is kept', async () => {
  const ports = createReelPorts();
  ports.videos.pickVideo.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 5000, PICKED_VIDEO)),
  );
  await pickVideo(ports);
  await typeText('Caption', 'Firewood jollof');
  await advanceTimers(5000);
  await pressControl('Post reel');

  expect(ports.backend.getRequests(reelEndpoints.reelCreate)).toMatchObject([
    { body: { caption: 'Firewood jollof' } },
  ]);
});

test('a video over 100 MB is refused with its size', async () => {
  const ports = createReelPorts();
  ports.videos.pickVideo.mockResolvedValue({
    ...PICKED_VIDEO,
    sizeBytes: 100 * BYTES_PER_MEGABYTE + 1,
  });
  await pickVideo(ports);

  expect(screen.getByText('This video is 101 MB. Choose one of 100 MB or less.')).toBeOnTheScreen();
});

test('a denied library offers to open Settings', async () => {
  const ports = createReelPorts();
  ports.videos.pickVideo.mockResolvedValue('denied');
  await pickVideo(ports);
  await pressControl('Open Settings');

  expect(ports.openSettings).toHaveBeenCalledTimes(1);
});
