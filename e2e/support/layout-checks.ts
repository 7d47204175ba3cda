// These functions run inside the page, so each is self-contained.

/**
 * Resolves after a frame in which no size changed. On the web, `onLayout` follows a resize by a
 * frame and a timeout, so until then a fitted text has the size of its previous box.
 */
export async function waitForStableLayout(): Promise<void> {
	const listSizes = (): string =>
		[...document.querySelectorAll("div")]
			.map((element) => `${element.offsetWidth}x${element.offsetHeight}`)
			.join();

	async function waitForLayoutHandlers(): Promise<void> {
		// Unlike requestAnimationFrame, which the test's clock replaces, this follows a rendered frame.
		await new Promise<void>((resolve) => {
			new ResizeObserver((_entries, observer) => {
				observer.disconnect();
				resolve();
			}).observe(document.body);
		});
		// Queued behind the timeouts that call `onLayout`, then behind the message on which React renders.
		await new Promise((resolve) => setTimeout(resolve));
		await new Promise((resolve) => {
			const { port1, port2 } = new MessageChannel();
			port1.onmessage = resolve;
			port2.postMessage(null);
		});
	}

	let previousSizes: string;
	do {
		previousSizes = listSizes();
		await waitForLayoutHandlers();
	} while (listSizes() !== previousSizes);
}

/** Returns the elements that scroll sideways, the page included. A toolbar of chips may. */
export function listSidewaysScrollers(): string[] {
	return [...document.querySelectorAll("html, div:not([role=toolbar])")]
		.filter(
			(element) =>
				element.matches("html") || /auto|scroll/.test(getComputedStyle(element).overflowX),
		)
		.filter((element) => element.scrollWidth > element.clientWidth + 1)
		.map((element) => `sideways scroll: ${element.textContent.slice(0, 40)}`);
}

/** Returns the texts that a line limit truncates. Only a text containing `userTextMarker` may be. */
export function listTruncatedTexts(userTextMarker: string): string[] {
	return [...document.querySelectorAll("[dir=auto]:not(input, textarea)")]
		.filter(
			(text) =>
				text.checkVisibility({ opacityProperty: true }) &&
				!text.textContent.includes(userTextMarker),
		)
		.filter((text) => getComputedStyle(text).overflowX !== "visible")
		.filter(
			(text) =>
				text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 2,
		)
		.map((text) => `truncated text: ${text.textContent}`);
}

/** Returns the texts that extend beyond one of their containers or beyond the window's width. */
export function listOverflowingTexts(): string[] {
	const tolerance = 2;

	function isOverflowing(text: Element): boolean {
		const box = text.getBoundingClientRect();
		const isOutsideWindow = box.left < -tolerance || box.right > innerWidth + tolerance;
		// A toolbar scrolls sideways.
		if (isOutsideWindow && !text.closest("[role=toolbar]")) return true;
		for (let parent = text.parentElement; parent; parent = parent.parentElement) {
			const style = getComputedStyle(parent);
			if (/auto|scroll/.test(style.overflowY)) return false;
			const { top, bottom } = parent.getBoundingClientRect();
			const isOutside = box.top < top - tolerance || box.bottom > bottom + tolerance;
			if (isOutside && style.display !== "contents") return true;
		}
		return false;
	}

	// Paper positions a text field's label outside its own container, which has no height.
	return [...document.querySelectorAll("[dir=auto]:not([data-testid*=label])")]
		.filter((text) => text.checkVisibility({ opacityProperty: true }) && isOverflowing(text))
		.map((text) => `overflowing text: ${text.textContent.slice(0, 40)}`);
}

/** Returns the texts in which a middle dot starts or ends a line. */
export function listDanglingSeparators(): string[] {
	// A longer series, such as a row of imported cells, can have no other position to wrap.
	const maxSeparatorCount = 3;

	function getCharacterTop(node: Node, offset: number): number {
		const range = new Range();
		range.setStart(node, offset);
		range.setEnd(node, offset + 1);
		return range.getBoundingClientRect().top;
	}

	function hasDanglingSeparator(node: Node): boolean {
		const separators = [...(node.nodeValue ?? "").matchAll(/(?<=\S)\s·\s(?=\S)/g)];
		if (separators.length > maxSeparatorCount) return false;
		return separators.some(
			({ index }) => getCharacterTop(node, index - 1) !== getCharacterTop(node, index + 3),
		);
	}

	return [...document.querySelectorAll("[dir=auto]")]
		.filter((text) => text.checkVisibility() && [...text.childNodes].some(hasDanglingSeparator))
		.map((text) => `dangling separator: ${text.textContent.slice(0, 40)}`);
}

/** Returns the controls that are under `minSide` wide or high, or that are covered at every scroll position. */
export function listControlProblems(minSide: number): string[] {
	const roles = ["button", "checkbox", "menuitem", "radio", "slider", "switch", "tab"];
	const selector = ["button", "input", "textarea", ...roles.map((role) => `[role=${role}]`)].join();

	function isReachable(control: Element): boolean {
		control.scrollIntoView({ block: "center", behavior: "instant" });
		const { x, y, width, height } = control.getBoundingClientRect();
		const isDisabled = control.matches("[aria-disabled=true]");
		return isDisabled || control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
	}

	const controls = [...document.querySelectorAll<HTMLElement>(selector)].filter(
		(control) =>
			control.checkVisibility() &&
			// The calendar's seven columns are narrower than `minSide` on a small phone.
			!control.closest("[aria-hidden=true], [data-testid$=backdrop], [data-testid=calendar]"),
	);
	const undersized = controls.filter(
		(control) => Math.min(control.offsetWidth, control.offsetHeight) < minSide,
	);

	// A snackbar covers the end of a scrolling body for a few seconds only, and so does the empty
	// PressGuard that follows its expiry, which can occur at any time during a tour.
	const overlays = [
		...document.querySelectorAll<HTMLElement>(
			"[data-testid=snackbar], :has(> [data-testid=press-guard]:only-child)",
		),
	];
	for (const { style } of overlays) style.setProperty("visibility", "hidden");
	const unreachable = controls.filter(
		(control) => !overlays.some((overlay) => overlay.contains(control)) && !isReachable(control),
	);
	for (const { style } of overlays) style.removeProperty("visibility");

	const getName = (control: Element): string =>
		(control.ariaLabel ?? control.textContent).slice(0, 40);
	return [
		...undersized.map((control) => `undersized control: ${getName(control)}`),
		...unreachable.map((control) => `unreachable control: ${getName(control)}`),
	];
}
