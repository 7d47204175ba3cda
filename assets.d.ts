/** Metro resolves a sound file to a numeric asset id. */
declare module "*.wav" {
	const assetId: number;
	export default assetId;
}
