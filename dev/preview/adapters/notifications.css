/* A banner takes its height from the app, so it covers no control. */
body:has(.notification) {
  display: flex;
  flex-direction: column;
}

body:has(.notification) #root {
  min-height: 0;
  width: 100%;
}

.notification {
  background: #16305f;
  display: flex;
  margin: 0 auto;
  max-width: 430px;
  width: 100%;
}

/* Only the newest is shown. Dismissing it reveals the next. */
.notification + .notification {
  display: none;
}

.notification button {
  background: none;
  border: 0;
  color: #fff;
  cursor: pointer;
  font:
    14px/20px Inter_400Regular,
    sans-serif;
  padding: 10px 16px;
  text-align: left;
  white-space: pre-line;
}

.notification button:first-child {
  flex: 1;
  overflow-wrap: anywhere;
}
