import { type ReactNode, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { PressGuard } from "@/components/ui/PressGuard";
import {
	type DialogRequest,
	type MenuRequest,
	SheetContext,
	type SheetControls,
} from "@/contexts/sheet-context";
import { DialogContent } from "./DialogContent";
import { MenuContent } from "./MenuContent";
import { Sheet } from "./Sheet";

/** Shows one dialog or menu at a time above `children`. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
	const [request, setRequest] = useState<DialogRequest | MenuRequest | null>(null);
	const isSheetOpen = request !== null;
	const closeSheet = (): void => setRequest(null);

	const controls = useMemo((): SheetControls => {
		function showSheet(nextRequest: DialogRequest | MenuRequest): void {
			Keyboard.dismiss();
			setRequest(nextRequest);
		}
		return { showDialog: showSheet, showMenu: showSheet };
	}, []);

	return (
		<SheetContext value={controls}>
			<PressGuard contentId={isSheetOpen} aria-hidden={isSheetOpen} style={{ flex: 1 }}>
				{children}
			</PressGuard>
			{request && (
				<PressGuard key={request.title} style={{ position: "absolute", inset: 0 }}>
					<Sheet title={request.title} onClose={closeSheet}>
						{"items" in request ? (
							<MenuContent menu={request} onClose={closeSheet} />
						) : (
							<DialogContent dialog={request} onClose={closeSheet} />
						)}
					</Sheet>
				</PressGuard>
			)}
		</SheetContext>
	);
}
