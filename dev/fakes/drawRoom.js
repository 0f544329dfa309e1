const PALETTES = [
  { light: '#b39a86', shade: '#6f5a4b', floor: '#5d4430', mat: '#3f7a72', shirt: '#e8826b' },
  { light: '#8497a3', shade: '#475965', floor: '#3a3f44', mat: '#8a4a60', shirt: '#e9c46a' },
  { light: '#a18ca5', shade: '#62506a', floor: '#41343f', mat: '#a97c45', shirt: '#76c7b7' },
  { light: '#97a287', shade: '#59654d', floor: '#4a4033', mat: '#4a5f8a', shirt: '#ece6da' },
];
const SKIN_COLOR = '#e3b497';
const FLOOR_Y = 190;

function fillRectangle(context, color, ...rectangle) {
  context.fillStyle = color;
  context.fillRect(...rectangle);
}

function fillEllipse(context, color, x, y, radiusX, radiusY = radiusX, rotation = 0) {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x, y, radiusX, radiusY, rotation, 0, 2 * Math.PI);
  context.fill();
}

function strokePolyline(context, color, lineWidth, points) {
  Object.assign(context, { strokeStyle: color, lineWidth, lineCap: 'round', lineJoin: 'round' });
  context.beginPath();
  points.forEach(([x, y]) => context.lineTo(x, y));
  context.stroke();
}

function drawInterior(context, palette) {
  const wallGradient = context.createRadialGradient(-40, -80, 20, 0, 0, 620);
  wallGradient.addColorStop(0, palette.light);
  wallGradient.addColorStop(1, palette.shade);
  fillRectangle(context, wallGradient, -2000, -2000, 4000, 4000);
  fillRectangle(context, palette.floor, -2000, FLOOR_Y, 4000, 2000);
  fillRectangle(context, '#ffffff30', -2000, FLOOR_Y - 10, 4000, 10);
  strokePolyline(context, palette.mat, 44, [
    [-150, FLOOR_Y + 62],
    [150, FLOOR_Y + 62],
  ]);

  for (const [x, y] of [
    [-215, -230],
    [-146, -230],
    [-215, -118],
    [-146, -118],
  ]) {
    fillRectangle(context, '#e6dcc2', x, y, 62, 105);
  }
  fillRectangle(context, '#ddd6c8', 92, -195, 80, 102);
  fillRectangle(context, palette.mat, 98, -189, 68, 90);
  fillEllipse(context, '#e5bf6a', 132, -152, 17);

  for (const side of [-1, 0, 1]) {
    fillEllipse(context, '#4f765c', 170 + side * 26, 75 + Math.abs(side) * 12, 14, 50, side * 0.5);
  }
  fillRectangle(context, '#c2b7a2', 144, 128, 52, 72);
}

/** `phase` runs from 0 (standing, arms raised) to 1 (squatting, arms level). */
function drawFigure(context, palette, phase) {
  const hipY = 70 + 50 * phase;
  const shoulderY = hipY - 115;
  const armAngle = 1.1 * (1 - phase);
  for (const side of [-1, 1]) {
    const knee = [side * (26 + 46 * phase), 165 - 8 * phase];
    strokePolyline(context, '#333b4b', 28, [[side * 14, hipY], knee, [side * 44, FLOOR_Y + 56]]);
    const hand = [side * (22 + 108 * Math.cos(armAngle)), shoulderY - 108 * Math.sin(armAngle)];
    strokePolyline(context, SKIN_COLOR, 19, [[side * 22, shoulderY], hand]);
  }
  strokePolyline(context, palette.shirt, 60, [
    [0, shoulderY + 12],
    [0, hipY - 12],
  ]);
  fillEllipse(context, '#4f4540', 0, shoulderY - 58, 29);
  fillEllipse(context, SKIN_COLOR, 0, shoulderY - 49, 26);
}

/** Draws a room with an exercising figure, scaled to cover `canvas`. */
export function drawRoom(canvas, { timeMs, paletteIndex }) {
  const context = canvas.getContext('2d');
  const palette = PALETTES[paletteIndex % PALETTES.length];
  const scale = Math.min(canvas.width / 400, canvas.height / 560);
  context.setTransform(scale, 0, 0, scale, canvas.width / 2, canvas.height * 0.48);
  drawInterior(context, palette);
  drawFigure(context, palette, (1 - Math.cos((Math.PI * timeMs) / 2500)) / 2);
}
