import { type ReactNode, useMemo, useState } from "react";
import { Keyboard, View } from "react-native";
import {
	type DialogRequest,
	type MenuRequest,
	SheetContext,
	type SheetControls,
} from "@/contexts/sheet-context";
import { usePressGuard } from "@/hooks/use-press-guard";
import { DialogContent } from "./DialogContent";
import { MenuContent } from "./MenuContent";
import { Sheet } from "./Sheet";

/** Shows one dialog or menu at a time above `children`. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
	const [request, setRequest] = useState<DialogRequest | MenuRequest | null>(null);
	const closeSheet = (): void => setRequest(null);
	usePressGuard(request);

	const controls = useMemo((): SheetControls => {
		function showSheet(nextRequest: DialogRequest | MenuRequest): void {
			Keyboard.dismiss();
			setRequest(nextRequest);
		}
		return { showDialog: showSheet, showMenu: showSheet };
	}, []);

	return (
		<SheetContext value={controls}>
			<View aria-hidden={request !== null} collapsable={false} style={{ flex: 1 }}>
				{children}
			</View>
			{request && (
				<Sheet key={request.title} title={request.title} onClose={closeSheet}>
					{"items" in request ? (
						<MenuContent menu={request} onClose={closeSheet} />
					) : (
						<DialogContent dialog={request} onClose={closeSheet} />
					)}
				</Sheet>
			)}
		</SheetContext>
	);
}
