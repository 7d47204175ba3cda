jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
// jest runs no layout, and fitted content renders only once its box is measured.
jest.mock("@/hooks/use-measured-size", () => ({
	useMeasuredSize: () => [{ width: 320, height: 320 }, undefined],
}));

// Hermes lacks it, so on a phone hucre inflates a workbook in JavaScript.
Reflect.deleteProperty(globalThis, "DecompressionStream");

// React Native's preset installs a `jest.fn` here, which retains every call that React makes while
// it renders. A constant also stops React from renewing its quota of owner stack traces each second.
// Fake timers replace the global `performance`, so tests still see it advance.
performance.now = () => 0;
