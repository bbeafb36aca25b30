@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 3px solid var(--focus);
  outline-offset: -3px;
}
