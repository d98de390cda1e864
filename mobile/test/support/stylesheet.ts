// Stands for global.css. See native-styles.test.tsx for the test that applies class names.
export {};
