import { Component, type ReactNode } from "react";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { AppearanceProvider } from "./AppearanceProvider";
import { CrashScreen } from "./screens/launch/CrashScreen";

interface ErrorBoundaryProps {
	children: ReactNode;
}

interface ErrorBoundaryState {
	hasCrashed: boolean;
}

/** After a rendering error, offers to mount the app again from its stored data. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
	state: ErrorBoundaryState = { hasCrashed: false };

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasCrashed: true };
	}

	render(): ReactNode {
		if (!this.state.hasCrashed) return this.props.children;
		return (
			<AppearanceProvider settings={DEFAULT_SETTINGS}>
				<CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
			</AppearanceProvider>
		);
	}
}
