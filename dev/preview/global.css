@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  background: theme('colors.night');
}

/* The transform makes the phone-width column the containing block of modals too. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
  background: theme('colors.brand');
}

/* Tailwind's reset would override the placeholderTextColor prop. */
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor);
}

* {
  scrollbar-width: none;
}
