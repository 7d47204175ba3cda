import { fireEvent, screen } from "@testing-library/react-native";
import type { AccessibilityActionInfo } from "react-native";
import type { TestInstance } from "test-renderer";
import { advanceTime } from "./render-app";

const CONTROL_ROLES = /^(button|checkbox|menuitem|radio|switch)$/;

/** On iOS a tab has the role "button", so only its tab list distinguishes it from a control of the same name. */
function isTab(element: TestInstance): boolean {
	return element.parent?.parent?.props.role === "tablist";
}

function getOnlyElement(elements: TestInstance[], name: string | RegExp): TestInstance {
	if (elements.length === 1) return elements[0];
	throw new Error(`expected 1 element with name ${name}, found ${elements.length}`);
}

/** Returns the named control outside the tab bar. */
export function getControl(name: string | RegExp): TestInstance {
	const elements = screen.getAllByRole(CONTROL_ROLES, { name });
	const controls = elements.filter((element) => !isTab(element));
	return getOnlyElement(controls, name);
}

export function getTab(name: string): TestInstance {
	return getOnlyElement(screen.getAllByRole(/^(button|tab)$/, { name }).filter(isTab), name);
}

/** Activates `element` as a screen reader does, which a PressGuard does not block. No time passes. */
export async function pressElement(element: TestInstance): Promise<void> {
	await fireEvent(element, "click");
	await advanceTime(0);
}

/** Presses each named control in turn. */
export async function pressControls(...names: (string | RegExp)[]): Promise<void> {
	for (const name of names) await pressElement(getControl(name));
}

/** Touches the named control, which does nothing while a PressGuard blocks it. */
export async function touchControl(name: string | RegExp): Promise<void> {
	await fireEvent.press(getControl(name));
	await advanceTime(0);
}

export async function openTab(name: string): Promise<void> {
	await pressElement(getTab(name));
}

export async function fillField(label: string, text: string): Promise<void> {
	await fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Returns `element`, or the ancestor that a screen reader focuses in its place. */
function getAccessibleElement(element: TestInstance): TestInstance {
	if (element.props.accessible || !element.parent) return element;
	return getAccessibleElement(element.parent);
}

/** Performs the action that a screen reader lists as `label` when it reaches `element`. */
export async function performAccessibilityAction(
	element: TestInstance,
	label: string,
): Promise<void> {
	const target = getAccessibleElement(element);
	const actions: AccessibilityActionInfo[] = target.props.accessibilityActions ?? [];
	const actionName = actions.find((action) => action.label === label)?.name;
	if (!actionName) throw new Error(`element has no accessibility action with label ${label}`);
	await fireEvent(target, "accessibilityAction", { nativeEvent: { actionName } });
}
