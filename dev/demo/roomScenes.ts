import type { SpaceKind } from '@doorsill/domain';
import sharp from 'sharp';

interface RoomScene {
  kind: SpaceKind;
  /** 0 is the whole room, 1 and 2 are close-ups. Higher values wrap around. */
  viewIndex: number;
  wallColorIndex?: number;
  /** Adds a burn mark; in a kitchen it is on the worktop. */
  isDamaged?: boolean;
}

// Scenes are 400 × 300 units. The back wall meets the floor at y = 215.
const VIEW_BOXES = ['0 0 400 300', '130 75 220 165', '20 60 260 195'];
const WALL_COLORS = ['#EFE9DF', '#DDE6E4', '#E3E7F0', '#F0E2DA'];

function drawRectangle(x: number, y: number, width: number, height: number, fill: string) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="2" fill="${fill}"/>`;
}

function drawLine(path: string, stroke: string, strokeWidth: number) {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawShape(path: string, fill: string) {
  return `<path d="${path}" fill="${fill}"/>`;
}

function drawWindow(x: number) {
  return [
    drawRectangle(x, 58, 76, 76, '#BFE0F5'),
    drawShape(`M${x} 134v-16q14-16 28-4q20-22 48 0v20z`, '#8DBB8A'),
    drawLine(`M${x} 58h76v76h-76zM${x + 38} 58v76M${x - 4} 136h84`, '#FFFFFF', 4),
  ].join('');
}

const BEDROOM = [
  drawWindow(62),
  drawRectangle(222, 70, 56, 40, '#8A6A4F'),
  drawRectangle(226, 74, 48, 32, '#D5E3DA'),
  drawRectangle(185, 135, 130, 70, '#8A6A4F'),
  drawShape('M188 178h124l24 58H170z', '#FAFAF7'),
  drawLine('M207 174h28M265 174h28', '#FFFFFF', 20),
  drawShape('M182 196h138l16 40v24H170v-24z', '#5F86A8'),
  drawRectangle(170, 236, 166, 26, '#4C7090'),
  drawRectangle(144, 184, 32, 38, '#A5825F'),
  drawLine('M160 183v-16', '#4B5563', 3),
  drawShape('M152 150h16l6 18h-28z', '#F6DFA6'),
];

const BATHROOM = [
  drawRectangle(40, 115, 320, 100, '#C8DFE3'),
  drawLine('M40 140h320M40 165h320M40 190h320', '#F4FAFA', 1),
  drawLine('M104 115v100M168 115v100M232 115v100M296 115v100', '#F4FAFA', 1),
  drawLine('M106 92v1', '#8A6A4F', 64),
  drawLine('M106 92v1', '#E1F1F8', 58),
  drawRectangle(70, 166, 72, 60, '#A5825F'),
  drawLine('M106 170v52M100 186v10M112 186v10', '#6F543D', 2),
  drawLine('M106 156v-13h8M322 176V72q0-10-12-10h-14v10m-9 1h18', '#8C97A3', 4),
  drawRectangle(66, 155, 80, 12, '#FFFFFF'),
  drawShape('M186 182h160l-8 40q-3 12-18 12H212q-15 0-18-12z', '#F3F5F6'),
  drawLine('M184 181h164', '#FFFFFF', 8),
];

const KITCHEN = [
  drawWindow(66),
  ...[166, 208, 312].map((x) => drawRectangle(x, 55, 40, 58, '#FAFAF7')),
  drawShape('M271 30h20v56l19 18v7h-58v-7l19-18z', '#AEB6BF'),
  ...[46, 97, 148, 199].map((x) => drawRectangle(x, 176, 49, 58, '#6F9488')),
  drawRectangle(312, 176, 42, 58, '#6F9488'),
  drawLine('M62 185h17M113 185h17M164 185h17M215 185h17M325 185h16', '#E8E2D4', 2),
  drawRectangle(250, 176, 60, 58, '#AEB6BF'),
  drawRectangle(257, 194, 46, 32, '#2B323B'),
  drawShape('M50 154h300l8 17v5H42v-5z', '#D9B98C'),
  drawShape('M254 157h50l5 12h-57z', '#2B323B'),
  drawLine('M262 163h10M288 163h10', '#6B7280', 5),
  drawShape('M80 158h50l-2 11H75z', '#AEB6BF'),
  drawLine('M104 158v-12q6-8 12 0', '#77828E', 3),
];

const LIVING_ROOM = [
  drawWindow(62),
  drawRectangle(206, 68, 88, 54, '#3F4854'),
  drawRectangle(210, 72, 80, 46, '#EAC9A0'),
  drawShape('M210 118l24-28 18 16 14-10 24 22z', '#B9765A'),
  drawShape('M150 240h190l28 46H118z', '#E6DFD2'),
  drawLine('M196 176h108', '#5B7C78', 48),
  drawLine('M184 210h132', '#6F9490', 30),
  drawLine('M172 190v30M328 190v30', '#4E6C68', 18),
  drawLine('M212 248h72M220 250l-4 20M276 250l4 20', '#6F543D', 5),
  drawLine('M100 202q-2-28-16-38M102 202v-48M104 202q2-26 16-34', '#4F8A5B', 7),
  drawShape('M88 200h28l-4 26H92z', '#B9765A'),
];

const GARAGE = [
  drawShape('M40 215h320l40 50v35H0v-35z', '#A9ADB2'),
  drawRectangle(160, 70, 180, 145, '#C5CBD2'),
  drawLine('M162 99h176M162 128h176M162 157h176M162 186h176M240 200h20', '#8C97A3', 2),
  drawRectangle(68, 96, 30, 24, '#C59B68'),
  drawRectangle(102, 104, 24, 16, '#5F86A8'),
  drawRectangle(74, 142, 44, 23, '#B4533F'),
  drawRectangle(68, 182, 52, 28, '#C59B68'),
  drawLine('M60 80v144M134 80v144M60 122h74M60 167h74M60 212h74', '#4B5563', 4),
];

const HALL = [
  drawWindow(80),
  drawLine('M88 166v32M100 166v32M112 166v32M124 166v32M136 166v32M148 166v32', '#FFFFFF', 9),
  drawRectangle(232, 66, 82, 149, '#FFFFFF'),
  drawRectangle(238, 72, 70, 143, '#4C7090'),
  drawLine('M250 86h46v46h-46zM250 156h46v46h-46z', '#3D5B76', 2),
  drawLine('M292 144h10', '#F6DFA6', 4),
  drawShape('M238 221h72l8 16h-82z', '#6F543D'),
];

const FURNITURE: Record<SpaceKind, string[]> = {
  bedroom: BEDROOM,
  bathroom: BATHROOM,
  kitchen: KITCHEN,
  livingRoom: LIVING_ROOM,
  mediaRoom: LIVING_ROOM,
  garage: GARAGE,
  other: HALL,
};

const BURN_MARK = drawLine('M217 163h16', '#8A5A2B', 10) + drawLine('M220 163h10', '#33200F', 6);

const EMPTY_ROOM = [
  drawShape('M0 0l40 30v185L0 265zM400 0l-40 30v185l40 50z', '#00000014'),
  drawShape('M0 0h400l-40 30H40z', '#FAFAF7'),
  drawShape('M40 215h320l40 50v35H0v-35z', '#C49A6C'),
  drawLine('M90 215l-50 85M145 215l-25 85M200 215v85M255 215l25 85M310 215l50 85', '#AD8458', 1),
  drawLine('M0 263l40-50h320l40 50', '#FFFFFF', 4),
];

/** Resolves with a 4:3 JPEG of `scene`. A `widthPixels` of 4000 gives 12 megapixels. */
export function renderRoomPhoto(scene: RoomScene, widthPixels = 1600): Promise<Buffer> {
  const viewBox = VIEW_BOXES[scene.viewIndex % VIEW_BOXES.length];
  const colorIndex = (scene.wallColorIndex ?? 0) % WALL_COLORS.length;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${widthPixels}"
    height="${widthPixels * 0.75}" viewBox="${viewBox}">
    <rect width="400" height="300" fill="${WALL_COLORS[colorIndex]}"/>
    ${EMPTY_ROOM.join('')}${FURNITURE[scene.kind].join('')}${scene.isDamaged ? BURN_MARK : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
