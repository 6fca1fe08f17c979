import { requests } from './support/cannedServer';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { itemAnalysisSchema } from '#contract';
import { LanguageProvider } from '../src/contexts/LanguageContext';
import { NewItemScreen } from '../src/screens/NewItemScreen';
import { holdPhoto } from '../src/services/heldPhotos';
import { api } from '../src/services/api';
import { readCareLabel } from '../src/services/careLabel';
import { toFormValues, toItemFields, understoodPrice } from '../src/utils/itemForm';

jest.mock('expo-image-picker/src/ExponentImagePicker', () => require('./support/phone').picker);
jest.mock(
  'expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('./support/phone').manipulator,
);
// ML Kit looks for its native side as it is imported.
jest.mock('@react-native-ml-kit/text-recognition', () => {
  require('react-native').NativeModules.TextRecognition = { recognize: jest.fn() };
  return jest.requireActual('@react-native-ml-kit/text-recognition');
});

const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const field = (label) => screen.getByLabelText(label);

const analysis = itemAnalysisSchema.parse({
  imageUrl: '/media/00000000-0000-4000-8000-000000000003',
  originalUrl: '/media/00000000-0000-4000-8000-000000000002',
  category: 'tops',
  type: 'shirt',
  color: 'white',
  pattern: 'plain',
  style: 'business',
  brand: null,
  aiConfidence: 0.9,
  takes: [],
});

function renderNewItem() {
  const Stack = createNativeStackNavigator();
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  const routes = [
    { name: 'Closet' },
    { name: 'NewItem', params: { picture: holdPhoto({ uri: 'file:///shirt.jpg' }) } },
  ];
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={client}>
        <LanguageProvider>
          <BottomSheetModalProvider>
            <NavigationContainer initialState={{ routes }}>
              <Stack.Navigator>
                <Stack.Screen name="Closet">{() => null}</Stack.Screen>
                <Stack.Screen name="NewItem" component={NewItemScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </BottomSheetModalProvider>
        </LanguageProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
}

describe('adding a piece on a phone', () => {
  const mlKit = NativeModules.TextRecognition;
  const realPost = api.post;
  let answerBrand;
  let saved;

  beforeEach(async () => {
    const answers = {
      '/items/analyse': () => analysis,
      '/items/read-brand': () => new Promise((resolve) => (answerBrand = resolve)),
      '/items/read-care-label': () => ({ text: 'From the server' }),
      '/items': (fields) => (saved = { ...fields, id: 'new' }),
    };
    jest
      .spyOn(api, 'post')
      .mockImplementation(async (url, ...rest) =>
        answers[url] ? answers[url](rest[0]) : realPost(url, ...rest),
      );
    NativeModules.TextRecognition = mlKit;
    requests.length = 0;
    renderNewItem();
    await screen.findByLabelText('Category: Tops');
  });

  it('reads a label with ML Kit, uploads no label photo, and keeps a brand that was typed first', async () => {
    mlKit.recognize.mockResolvedValue({ text: '100% cotton\n', blocks: [] });
    fireEvent.changeText(field('Brand'), 'Mine');
    answerBrand({ brand: 'Adidas' });
    await tap('Scan the label');
    await tap('Take a photo');
    await waitFor(() => expect(field('Care label')).toHaveDisplayValue('100% cotton'));
    await tap('Original photo', 'radio');
    await tap('Save');

    await waitFor(() =>
      expect(saved).toMatchObject({
        brand: 'Mine',
        careLabel: '100% cotton',
        imageUrl: analysis.originalUrl,
      }),
    );
    expect(mlKit.recognize).toHaveBeenCalledWith('file:///camera.jpg', 'Latin');
    expect(requests.filter(({ route }) => route === 'POST /media')).toHaveLength(1);
  });

  it('asks the server when ML Kit finds nothing, or the build lacks it', async () => {
    const photo = { uri: 'file:///label.jpg' };
    mlKit.recognize.mockResolvedValue({ text: '', blocks: [] });
    expect(await readCareLabel(photo)).toBe('From the server');
    NativeModules.TextRecognition = undefined;
    mlKit.recognize.mockRejectedValue(new Error('Not linked'));
    expect(await readCareLabel(photo)).toBe('From the server');
  });

  it('shows a bad price beside its field', async () => {
    fireEvent.changeText(field('Price'), 'cheap');
    await tap('Save');
    await screen.findByText('Enter a price such as 19.99.');
  });
});

it('shows and saves a price as the language reads it, and brings it back unchanged', () => {
  const typed = { ...toFormValues(analysis, 'de'), price: '1.299', currency: 'eur' };
  expect(understoodPrice(typed, 'de')).toBe('1.299,00\u00a0€');
  const fields = toItemFields(typed, 'de');
  expect(fields).toMatchObject({ price: 1299, currency: 'EUR' });
  expect(toFormValues({ ...analysis, ...fields }, 'en').price).toBe('1299');
});
