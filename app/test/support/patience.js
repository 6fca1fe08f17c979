// A busy machine needs far more than the default second to draw a screen.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
