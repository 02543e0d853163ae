.preview {
  --focus-color: #0066e0;
  accent-color: #0066e0;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 32px;
  overflow: auto;
  background: #e6e9f3;
  color: #1f2637;
  font:
    13px Inter,
    sans-serif;
}

.phone {
  width: min(390px, 100vw - 16px);
  height: min(844px, 100vh - 40px);
  border: 8px solid #1f2637;
  border-radius: 32px;
  background: #f6f7fc;
  box-shadow: 0 16px 48px rgb(31 38 55 / 22%);
}

.panel {
  display: grid;
  gap: 6px;
  box-sizing: border-box;
  width: 330px;
  max-height: calc(100vh - 24px);
  padding: 20px;
  overflow: auto;
  border-radius: 16px;
  background: white;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}

.panel h1 {
  margin: 0;
  font-size: 17px;
}

.panel h2 {
  margin: 12px 0 0;
  font-size: 13px;
}

.panel p {
  margin: 0;
  color: #626b80;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
}

.panel select {
  width: 200px;
  margin-left: auto;
  padding: 8px;
  border: 0;
  border-right: 6px solid transparent;
  border-radius: 10px;
  background: #eef1f7;
  color: inherit;
  font: inherit;
}

.panel button {
  display: flex;
  justify-content: space-between;
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: #eef1f7;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.panel button:hover {
  background: #e5f0ff;
}

.panel a {
  margin-top: 8px;
  color: #0059c4;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.panel strong {
  text-transform: capitalize;
}
