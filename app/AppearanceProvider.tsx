import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect, useMemo, useSyncExternalStore } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { LanguageContext } from "@/contexts/language-context";
import { PaletteContext } from "@/contexts/palette-context";
import { useServices } from "@/contexts/services-context";
import { createI18n } from "@/i18n/create-i18n";
import { resolveLanguage } from "@/i18n/language";
import type { Settings } from "@/models/settings";
import { DARK_PALETTE, LIGHT_PALETTE } from "@/theme/palettes";
import { DARK_PAPER_THEME, LIGHT_PAPER_THEME } from "@/theme/paper-themes";

interface AppearanceProviderProps {
	settings: Pick<Settings, "appearance" | "language">;
	children: ReactNode;
}

/** Applies the colour scheme and the language, then hides the splash screen. */
export function AppearanceProvider({ settings, children }: AppearanceProviderProps): ReactNode {
	const { appHost } = useServices();
	const systemScheme = useColorScheme();
	const scheme = settings.appearance === "system" ? systemScheme : settings.appearance;
	const paperTheme = scheme === "dark" ? DARK_PAPER_THEME : LIGHT_PAPER_THEME;
	const backgroundColor = paperTheme.colors.background;

	// Android keeps the app alive while the user changes the device's language.
	const language = useSyncExternalStore(appHost.subscribeToForeground, () =>
		resolveLanguage(settings.language, appHost.getLanguageCodes()),
	);
	const i18n = useMemo(() => createI18n(language), [language]);

	useEffect(() => appHost.setNativeAppearance(settings.appearance), [appHost, settings.appearance]);
	useEffect(() => {
		appHost.setRootBackground(backgroundColor);
		appHost.hideSplashScreen();
	}, [appHost, backgroundColor]);

	return (
		<LanguageContext value={language}>
			<I18nextProvider i18n={i18n}>
				<PaperProvider theme={paperTheme}>
					<StatusBar style={paperTheme.dark ? "light" : "dark"} />
					<PaletteContext value={paperTheme.dark ? DARK_PALETTE : LIGHT_PALETTE}>
						<View style={{ flex: 1, backgroundColor }}>{children}</View>
					</PaletteContext>
				</PaperProvider>
			</I18nextProvider>
		</LanguageContext>
	);
}
