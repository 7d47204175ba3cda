<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8">
		<meta name="viewport" content="width=device-width, initial-scale=1">
		<meta name="color-scheme" content="light dark">
		<title>Kazoo</title>
		<style>
			html,
			body,
			#root {
				height: 100%;
				margin: 0;
			}
			#root {
				display: flex;
			}
			/* As on a phone, a text shrinks only if its style says so, and then below its longest word. */
			:where([dir="auto"]) {
				flex-shrink: 0;
				min-width: 0;
			}
			/* As on a phone, a multiline input grows with its text. */
			textarea {
				field-sizing: content;
			}
			/* A phone draws no focus ring around a text field. */
			input:focus,
			textarea:focus {
				outline: none;
			}
		</style>
	</head>
	<body>
		<div id="root"></div>
	</body>
</html>
