import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import {offer, product} from '../../../features/cart/test/fixtures';
import {i18n} from '../../../features/localisation/i18n';
import {heartSet} from '../../../features/redux/favouritesSlice';
import {store} from '../../../features/redux/store';
import {ProductCard} from '../ProductCard';

const HOUR = 3_600_000;
const listed = (name, more) => product(name, {name, category: 'baby', presentation: '', ...more});
const plain = listed('plain');
const reduced = listed('reduced', {offers: [offer(80_00)]});

test('a card renders for its own quantity, heart and offer, and for nothing else', () => {
  jest.useFakeTimers({now: Date.parse(reduced.offers[0].liveUntil) - HOUR});
  const rendered = new Set();
  const renderedBy = change => {
    rendered.clear();
    act(() => void change());
    return [...rendered];
  };
  render(
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <NavigationContainer>
          {[plain, reduced].map(item => (
            <Profiler key={item.id} id={item.id} onRender={id => rendered.add(id)}>
              <ProductCard product={item} />
            </Profiler>
          ))}
        </NavigationContainer>
      </I18nextProvider>
    </Provider>,
  );

  for (const label of ['Add to cart: plain', 'One more: plain']) {
    expect(renderedBy(() => fireEvent.press(screen.getByLabelText(label)))).toEqual(['plain']);
  }
  const heart = heartSet({product: plain, isFavourite: true});
  expect(renderedBy(() => store.dispatch(heart))).toEqual(['plain']);

  expect(renderedBy(() => jest.advanceTimersByTime(HOUR - 1))).toEqual([]);
  expect(screen.getByText('−20%')).toBeOnTheScreen();
  expect(renderedBy(() => jest.advanceTimersByTime(1))).toEqual(['reduced']);
  expect(screen.queryByText('−20%')).toBeNull();
});
