import { html } from "./html";

describe("html", () => {
	it("escapes tags and ampersands in a string", () => {
		expect(html`<p>${"<b>&amp;"}</p>`.markup).toBe("<p>&lt;b&gt;&amp;amp;</p>");
	});

	it("escapes both kinds of quote in an attribute", () => {
		expect(html`<p title="${`"'`}"></p>`.markup).toBe('<p title="&quot;&#39;"></p>');
	});

	it("does not escape a nested template twice", () => {
		expect(html`<p>${html`<b>${"&"}</b>`}</p>`.markup).toBe("<p><b>&amp;</b></p>");
	});

	it("escapes each string of an array and joins the items without a separator", () => {
		expect(html`${["<", html`<br>`, ">"]}`.markup).toBe("&lt;<br>&gt;");
	});

	it("renders nothing for null", () => {
		expect(html`<p>${null}</p>`.markup).toBe("<p></p>");
	});

	it("renders the number 0", () => {
		expect(html`<p>${0}</p>`.markup).toBe("<p>0</p>");
	});
});
