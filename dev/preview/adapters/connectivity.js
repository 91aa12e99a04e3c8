export default {
  subscribe(listener) {
    const handleChange = () => listener(navigator.onLine);
    window.addEventListener('online', handleChange);
    window.addEventListener('offline', handleChange);
    handleChange();
  },
};
