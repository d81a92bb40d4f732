.card {
  max-width: 420px;
  margin: 0 auto;
  padding: clamp(20px, 8vh, 96px) 24px 32px;

  &[data-product='Identity'] {
    --accent: #5b44b0;
    --accent-container: #eeeafa;
  }

  &[data-product='Gateway'] {
    --accent: #0f6e63;
  }

  > p:not(.brand),
  code {
    color: var(--text-secondary);
    overflow-wrap: anywhere;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: clamp(16px, 5vh, 40px);
  font-size: 18px;
}

.brand-mark {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 10px;
  background: var(--accent);

  &::after {
    content: '';
    width: 10px;
    height: 10px;
    border: 4px solid #fff;
    border-right-color: transparent;
    border-radius: 50%;
  }
}

h1 {
  margin-bottom: 4px;
  font-size: 24px;
  font-weight: 500;
}

label {
  display: block;
  margin: 18px 0 6px;
  font-size: 14px;
  font-weight: 500;
}

input:not(.button, [type='checkbox'], .moveOffScreen),
select {
  width: 100%;
  height: 48px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  font-size: 16px;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin: 6px 0 -8px;
  font-weight: 400;

  input {
    width: 18px;
    height: 18px;
    accent-color: var(--accent);
  }
}

.error,
code {
  margin-top: 16px;
}

code {
  display: block;
  font-size: 12px;
}

.button {
  width: 100%;
  min-height: 48px;
  margin-top: 24px;

  & + & {
    margin-top: 12px;
  }
}

.moveOffScreen {
  position: fixed;
  right: 0;
  bottom: 0;
  width: 0;
  height: 0;
  padding: 6px 10px;
  overflow: hidden;
  opacity: 0;
}
