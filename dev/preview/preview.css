body {
  background: #dde4ef;
}

#root {
  margin: 0 auto;
  max-width: 430px;
}

/* The app draws its own focus border, as a phone has no focus ring. */
input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
