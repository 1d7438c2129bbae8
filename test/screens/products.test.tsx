import { describe, expect, test } from '@jest/globals';
import { refusal } from '@rumfa/contract/core/refusal';
import { productEndpoints } from '@rumfa/contract/products/endpoints';
import { productUpdated } from '@rumfa/contract/products/events';
import { DEFAULT_PRODUCT_FIELDS, type Product } from '@rumfa/contract/products/schemas';
import { act, screen } from '@testing-library/react-native';

import {
  advanceTimers,
  createWorkplacePorts,
  emitSocketEvent,
  pressControl,
  renderApp,
  typeText,
} from './support/render-app';
import { WORKPLACE } from './support/workplace-fixtures';

const LARGE = {
  id: '00000000-0000-4000-8000-000000000021',
  name: 'Large',
  priceDeltaKobo: 100_000,
  stock: 10,
};
const PRODUCT: Product = {
  ...DEFAULT_PRODUCT_FIELDS,
  id: '00000000-0000-4000-8000-000000000020',
  branchId: WORKPLACE.branchId,
  name: 'Party jollof',
  priceKobo: 350_000,
  stock: 10,
  available: true,
};
const EDITOR_URL = `/products/${PRODUCT.id}`;
const PHOTO_URL = '/media/00000000-0000-4000-8000-000000000022.jpg';
const UPLOAD_RESPONSE = { status: 200, body: JSON.stringify({ url: PHOTO_URL }) };

function serveProduct(ports, changes: Partial<Product> = {}) {
  const product = { ...PRODUCT, ...changes };
  ports.backend.setResponse(productEndpoints.productList, { items: [product], nextCursor: null });
  ports.backend.setResponse(productEndpoints.productDetail, product);
  ports.backend.setResponse(productEndpoints.productUpdate, product);
}

async function renderProducts(url: string, changes?: Partial<Product>) {
  const ports = createWorkplacePorts();
  ports.backend.setResponse(productEndpoints.productCategoryList, { names: ['Rice'] });
  serveProduct(ports, changes);
  return { ports, ...(await renderApp(url, ports)) };
}

function getLastUpdate(ports) {
  return ports.backend.getRequests(productEndpoints.productUpdate).at(-1).body;
}

async function pickPhoto() {
  await pressControl('Add photos');
  await pressControl('Choose from gallery');
}

/** Leaves the next call of `mock` pending, and returns the function that resolves it. */
function deferNextCall(mock) {
  let resolveCall;
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)));
  return async (value) => {
    resolveCall(value);
    await advanceTimers(50);
  };
}

describe('the list', () => {
  test('a sold-out product shows as unavailable with its stock', async () => {
    await renderProducts('/products', { stock: 0, available: false });
    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
    expect(screen.getByText('0 in stock')).toBeOnTheScreen();
  });

  test("a row's switch sends only that field", async () => {
    const { ports } = await renderProducts('/products');
    await pressControl('Sell Party jollof', 'switch');
    expect(getLastUpdate(ports)).toEqual({ switchedOn: false });
  });

  test('copying with one branch says to add another', async () => {
    await renderProducts('/products/copy');
    expect(await screen.findByText('No other branch yet')).toBeOnTheScreen();
  });

  test('an import file over 5 MB is not uploaded', async () => {
    const { ports } = await renderProducts('/products/import');
    ports.documents.pickDocument.mockResolvedValue({
      uri: 'file:///menu.csv',
      name: 'menu.csv',
      sizeBytes: 6_000_000,
    });
    await pressControl('Choose a CSV file');
    expect(screen.getByText(/over 5 MB/)).toBeOnTheScreen();
    expect(ports.localFiles.uploadFile).not.toHaveBeenCalled();
  });
});

describe('the editor', () => {
  test("a draft restored after a restart shows the edit with the variation's current stock", async () => {
    const { ports, unmount } = await renderProducts(EDITOR_URL, { variations: [LARGE] });
    await typeText('Variation 1', 'Family');
    await advanceTimers(1000);
    unmount();
    serveProduct(ports, { variations: [{ ...LARGE, stock: 6 }] });
    await renderApp(EDITOR_URL, ports);

    expect(screen.getByLabelText('Variation 1')).toHaveDisplayValue('Family');
    expect(screen.getByLabelText('Own stock, Variation 1')).toHaveDisplayValue('6');
  });

  test('discarding a restored draft removes the rows that it added', async () => {
    const { ports, unmount } = await renderProducts(EDITOR_URL);
    await pressControl('Add variation');
    await pressControl('Add option group');
    unmount();
    await renderApp(EDITOR_URL, ports);
    await pressControl('Discard');
    await pressControl('Discard draft');
    await pressControl('Save product');

    expect(getLastUpdate(ports)).toMatchObject({ variations: [], optionGroups: [] });
  });

  test('undoing every edit deletes the draft', async () => {
    await renderProducts(EDITOR_URL);
    await pressControl('Add option group');
    await pressControl('Remove group 1');

    expect(screen.queryByText(/Kept as a draft/)).not.toBeOnTheScreen();
  });

  test('removing a group keeps the options of the group after it', async () => {
    const { ports } = await renderProducts(EDITOR_URL);
    await pressControl('Add option group');
    await pressControl('Add option, Group 1');
    await pressControl('Add option group');
    await typeText('Group 2', 'Sides');
    await typeText('Option 1, Group 2', 'Plantain');
    await pressControl('Remove group 1');
    await pressControl('Save product');

    expect(getLastUpdate(ports).optionGroups).toMatchObject([
      { name: 'Sides', options: [{ name: 'Plantain' }] },
    ]);
  });

  test('a variation that someone else removes leaves the open editor', async () => {
    const { ports } = await renderProducts(EDITOR_URL, { variations: [LARGE] });
    await typeText('Name', 'Smoky jollof');
    serveProduct(ports);
    await emitSocketEvent(ports, productUpdated, { branchId: PRODUCT.branchId });
    await pressControl('Save product');

    expect(getLastUpdate(ports)).toMatchObject({ name: 'Smoky jollof', variations: [] });
  });

  test('a confirmed delete sends the request', async () => {
    const { ports } = await renderProducts(EDITOR_URL);
    ports.backend.setResponse(productEndpoints.productDelete, { ok: true });
    await pressControl('Delete product');
    await pressControl('Delete');

    expect(ports.backend.getRequests(productEndpoints.productDelete)).toMatchObject([
      { productId: PRODUCT.id },
    ]);
  });

  test('a change by someone else does not create a draft', async () => {
    const { ports } = await renderProducts(EDITOR_URL);
    serveProduct(ports, { stock: 6 });
    await emitSocketEvent(ports, productUpdated, { branchId: PRODUCT.branchId });

    expect(screen.getByLabelText('Stock count')).toHaveDisplayValue('6');
    expect(screen.queryByText(/Kept as a draft/)).not.toBeOnTheScreen();
  });

  test.each([
    ['Keep what it is now', 6],
    ['Use what I entered', 20],
  ])('after a stock conflict, "%s" saves %i', async (buttonLabel, expectedStock) => {
    const { ports } = await renderProducts(EDITOR_URL);
    await typeText('Stock count', '20');
    ports.backend.setResponse(productEndpoints.productUpdate, () => {
      serveProduct(ports, { stock: 6 });
      throw refusal('changed_meanwhile', 'Party jollof changed while you were editing it.');
    });
    await pressControl('Save product');
    await pressControl(buttonLabel);

    expect(getLastUpdate(ports)).toMatchObject({ stock: expectedStock, base: { stock: 6 } });
  });

  test('changes made after a create whose response was lost are kept as an edit', async () => {
    const { ports } = await renderProducts('/products/new');
    ports.backend.setResponse(productEndpoints.productCreate, ({ body }) => {
      serveProduct(ports, { id: body.id });
      return { ...PRODUCT, id: body.id };
    });
    await typeText('Name', 'Smoky jollof');
    await typeText('Price', '3500');
    await pressControl('Save product');

    expect(await screen.findByText('Edit product')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Smoky jollof');
  });
});

describe('photos', () => {
  async function renderPhotoEditor() {
    const { ports } = await renderProducts(EDITOR_URL);
    ports.photos.pickPhotos.mockResolvedValue(['file:///first.jpg']);
    ports.localFiles.uploadFile.mockResolvedValue(UPLOAD_RESPONSE);
    return ports;
  }

  test('an upload shows its progress', async () => {
    const { localFiles } = await renderPhotoEditor();
    deferNextCall(localFiles.uploadFile);
    await pickPhoto();
    act(() => localFiles.uploadFile.mock.lastCall[0].onProgress(0.4));

    expect(screen.getByRole('progressbar', { name: 'Uploading photo' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  test('a failed upload is attached after Retry', async () => {
    const ports = await renderPhotoEditor();
    ports.localFiles.uploadFile.mockResolvedValueOnce({
      status: 500,
      body: JSON.stringify({ code: 'server_fault', message: 'Try again.' }),
    });
    await pickPhoto();
    await pressControl('Retry');
    await pressControl('Save product');

    expect(getLastUpdate(ports).images).toEqual([PHOTO_URL]);
  });

  test('a save is refused while a photo is uploading', async () => {
    const { localFiles } = await renderPhotoEditor();
    deferNextCall(localFiles.uploadFile);
    await pickPhoto();
    await pressControl('Save product');

    expect(screen.getByText('A photo has not finished uploading.')).toBeOnTheScreen();
  });

  test('a photo whose upload finishes while the picker is open is not uploaded again', async () => {
    const { localFiles, photos } = await renderPhotoEditor();
    const resolveUpload = deferNextCall(localFiles.uploadFile);
    await pickPhoto();
    const resolvePicker = deferNextCall(photos.pickPhotos);
    await pickPhoto();
    await resolveUpload(UPLOAD_RESPONSE);
    await resolvePicker(['file:///second.jpg']);

    expect(localFiles.uploadFile.mock.calls.map(([{ fileUri }]) => fileUri)).toEqual([
      'file:///first.jpg',
      'file:///second.jpg',
    ]);
  });

  test('discarding a draft deletes its photo that was not uploaded', async () => {
    const { ports } = await renderProducts('/products');
    ports.photos.pickPhotos.mockResolvedValue(['file:///first.jpg']);
    deferNextCall(ports.localFiles.uploadFile);
    await pressControl('Add product');
    await pickPhoto();
    await pressControl('Back');
    await pressControl('Discard the draft of Unnamed product');
    await pressControl('Discard draft');

    expect(ports.localFiles.deleteFile).toHaveBeenCalledWith('file:///first.jpg');
  });

  test.each([
    ['Take a photo', 'Camera'],
    ['Choose from gallery', 'Photos'],
  ])(
    'when "%s" is denied, the sheet explains how to allow %s',
    async (buttonLabel, settingName) => {
      const { photos } = await renderPhotoEditor();
      photos.pickPhotos.mockResolvedValue('denied');
      await pressControl('Add photos');
      await pressControl(buttonLabel);

      expect(
        screen.getByText(`Open Settings, allow ${settingName} for Rumfa, then come back here.`),
      ).toBeOnTheScreen();
    },
  );
});
