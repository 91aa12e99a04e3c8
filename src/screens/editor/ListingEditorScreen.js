const ListingEditorScreen = () => null;

export default ListingEditorScreen;
