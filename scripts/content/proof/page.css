body {
  margin: 12px;
  font:
    15px/1.65 'BIZ UDPGothic',
    sans-serif;
  color: #1c1f2a;
  background: #f8f9fc;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: flex-start;
}
article {
  box-sizing: border-box;
  width: 358px;
  padding: 15px;
  border: 1px solid #e5e5ea;
  border-radius: 16px;
  background: #fff;
}
h2 {
  margin: 0 0 6px;
  font-size: 12px;
  color: #636368;
}
h3 {
  margin: 10px 0 2px;
  font-size: 14px;
  color: #1a2151;
}
p {
  margin: 6px 0;
  white-space: pre-line;
}
img {
  display: block;
  width: 100%;
  border-radius: 8px;
}
table {
  width: 100%;
  margin: 6px 0;
  border-collapse: collapse;
  font-size: 13px;
}
th,
td {
  padding: 3px 5px;
  border: 1px solid #c9c9d1;
}
small {
  display: block;
  font-size: 13px;
  color: #48484a;
}
.choices {
  display: grid;
  gap: 8px;
  margin: 8px 0;
}
.pictures {
  grid-template-columns: 1fr 1fr;
}
.choice {
  padding: 4px;
  border: 1px solid #84848a;
  border-radius: 10px;
  white-space: pre-line;
}
.key {
  border: 2px solid #17702f;
  background: #e8f8ec;
}
.working {
  padding: 2px 12px;
  border-radius: 10px;
  background: #f2f2f7;
}
.root {
  border-top: 1px solid;
}
.fraction {
  display: inline-grid;
  margin: 0 2px;
  text-align: center;
  vertical-align: middle;
}
.fraction > :last-child {
  border-top: 1px solid;
}
