export default {
  presets: [
    // Without the import.meta transform, zustand's middleware leaves the web page blank.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
};
