import { createToastStore } from './toastStore';

test('removing a footer keeps another of the same height', () => {
  const store = createToastStore();
  const removeFooter = store.getState().addFooter(128);
  store.getState().addFooter(128);

  removeFooter();

  expect(store.getState().footerHeights).toEqual([128]);
});
