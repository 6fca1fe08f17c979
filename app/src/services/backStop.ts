/** A phone has no page history, and Android's back button is a dismiss key. */
export const stopBack =
  (_onBack: () => void): (() => void) =>
  () =>
    undefined;
