.panels {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
  max-height: calc(100dvh - 48px);
  padding: 2px;
  overflow-y: auto;
}
.controls {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 340px;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 1px 3px rgb(15 23 42 / 12%);
}
.controls :is(h1, h2) {
  margin: 0;
  font-size: 19px;
}
.controls p {
  margin: 0;
  color: #475569;
}
.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.controls legend {
  margin-bottom: 4px;
  padding: 0;
  color: #475569;
  font-size: 12px;
  font-weight: 500;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.controls button,
.controls input {
  flex: 1 1 auto;
  padding: 7px 10px;
  font: inherit;
  color: inherit;
  border: 1px solid #cbd5e1;
  border-radius: 10px;
  background: #fff;
}
.controls button {
  cursor: pointer;
}
.controls button:hover {
  background: #f1f5f9;
}
.controls button[aria-pressed='true'] {
  color: #fff;
  border-color: #2563eb;
  background: #2563eb;
}
.controls form {
  display: flex;
  gap: 6px;
}
.controls form input {
  width: 0;
}
.controls form button {
  flex: none;
}
.controls pre {
  width: 100%;
  max-height: 140px;
  margin: 0;
  padding: 10px;
  overflow: auto;
  font-size: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  border-radius: 10px;
  background: #f1f5f9;
}
.controls .notification {
  width: 100%;
  text-align: left;
}
.controls .notification.sos {
  color: #b91c1c;
  border-color: #fca5a5;
  background: #fee2e2;
}

@media (max-width: 1199px) {
  .panels {
    width: 356px;
  }
}
@media (max-width: 799px) {
  .panels {
    display: none;
  }
}
