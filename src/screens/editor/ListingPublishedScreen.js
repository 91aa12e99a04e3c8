const ListingPublishedScreen = () => null;

export default ListingPublishedScreen;
