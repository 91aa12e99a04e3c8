const ThreadScreen = () => null;

export default ThreadScreen;
