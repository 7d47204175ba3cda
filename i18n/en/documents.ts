export const documents = {
	documents: {},
};
