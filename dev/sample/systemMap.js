/** Draws the sample system map: a vector PDF with one page for the island and one for urban Honolulu. */
import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { SAMPLE_PATTERNS } from "./patterns.js";

const PAGE_SIZE = [1000, 760];
const FRAME = { x: 30, y: 80, width: 940, height: 580 };
const LONGITUDE_SCALE = Math.cos((21.4 * Math.PI) / 180);
const TEXT_COLOR = "#0F172A";
const LINE_COLORS = "DC2626 2563EB 059669 9333EA DB2777 0891B2 65A30D EA580C 475569".split(" ");
const LEGEND_COLUMN_COUNT = 4;
const PAGES = [
  { title: "Oʻahu", center: { lat: 21.435, lon: -157.93 }, latSpan: 0.38, fontSize: 5, lineWidth: 1.4 },
  {
    title: "Urban Honolulu",
    center: { lat: 21.302, lon: -157.832 },
    latSpan: 0.08,
    fontSize: 7,
    lineWidth: 2,
  },
];
const OUTBOUND_PATTERNS = SAMPLE_PATTERNS.filter(({ directionId }) => directionId === 0);

/** The standard PDF fonts have no ʻokina and no macron. */
function convertToWinAnsi(text) {
  return text.normalize("NFD").replaceAll("\u0304", "").replaceAll("ʻ", "‘");
}

function getLineColor(line, lineIndex) {
  return `#${line.color || LINE_COLORS[lineIndex % LINE_COLORS.length]}`;
}

function projectPosition({ lat, lon }, { center, latSpan }) {
  const pointsPerDegree = FRAME.height / latSpan;
  return [
    FRAME.x + FRAME.width / 2 + (lon - center.lon) * LONGITUDE_SCALE * pointsPerDegree,
    FRAME.y + FRAME.height / 2 - (lat - center.lat) * pointsPerDegree,
  ];
}

function drawLines(pdf, page) {
  OUTBOUND_PATTERNS.forEach(({ line, shapePoints }, lineIndex) => {
    // The offset separates lines that share a street.
    const offset = (lineIndex - OUTBOUND_PATTERNS.length / 2) * page.lineWidth * 0.4;
    const [firstPoint, ...otherPoints] = shapePoints
      .map((position) => projectPosition(position, page))
      .map(([x, y]) => [x + offset, y - offset]);
    pdf.moveTo(...firstPoint);
    for (const point of otherPoints) pdf.lineTo(...point);
    pdf.lineWidth(page.lineWidth).lineJoin("round").stroke(getLineColor(line, lineIndex));
  });
}

function hasOverlap(first, second) {
  return (
    Math.abs(first.y - second.y) < first.height && first.left < second.right && second.left < first.right
  );
}

/** Draws every stop, and each name that overlaps no earlier name. */
function drawStops(pdf, page) {
  const stops = OUTBOUND_PATTERNS.flatMap(({ shapePoints }) => shapePoints);
  const radius = page.lineWidth * 2.4;
  const labelBoxes = [];
  pdf.font("Helvetica").fontSize(page.fontSize).lineWidth(0.6);
  for (const stop of new Map(stops.map((stop) => [stop.code, stop])).values()) {
    const [x, y] = projectPosition(stop, page);
    pdf.circle(x, y, radius).fillAndStroke("white", TEXT_COLOR);

    const label = convertToWinAnsi(stop.name);
    const labelX = x + radius * 2;
    const box = { left: x, right: labelX + pdf.widthOfString(label), y, height: page.fontSize * 1.5 };
    if (labelBoxes.some((otherBox) => hasOverlap(box, otherBox))) continue;
    labelBoxes.push(box);
    pdf.fillColor(TEXT_COLOR).text(label, labelX, y - page.fontSize, { lineBreak: false });
  }
}

function drawLegend(pdf) {
  pdf.font("Helvetica").fontSize(11);
  OUTBOUND_PATTERNS.forEach(({ line }, lineIndex) => {
    const x = FRAME.x + ((lineIndex % LEGEND_COLUMN_COUNT) * FRAME.width) / LEGEND_COLUMN_COUNT;
    const y = FRAME.y + FRAME.height + 18 + Math.floor(lineIndex / LEGEND_COLUMN_COUNT) * 20;
    const label = convertToWinAnsi(`${line.shortName} ${line.longName}`.trim());
    pdf.roundedRect(x, y, 22, 8, 4).fill(getLineColor(line, lineIndex));
    pdf.fillColor(TEXT_COLOR).text(label, x + 30, y, { lineBreak: false });
  });
}

function drawPage(pdf, page) {
  pdf.addPage({ size: PAGE_SIZE, margin: 0 });
  pdf.font("Helvetica-Bold").fontSize(24).fillColor(TEXT_COLOR);
  pdf.text(convertToWinAnsi(`${page.title} system map`), FRAME.x, 24);
  pdf.fontSize(13).fillColor("#B45309").text("Sample data. Not for travel.", FRAME.x, 54);

  pdf.save().rect(FRAME.x, FRAME.y, FRAME.width, FRAME.height).clip();
  pdf.rect(0, 0, ...PAGE_SIZE).fill("#F1F5F9");
  drawLines(pdf, page);
  drawStops(pdf, page);
  pdf.restore();
  drawLegend(pdf);
}

/** Resolves to the bytes of the PDF. */
export function generateSampleMap() {
  const pdf = new PDFDocument({
    autoFirstPage: false,
    // A constant CreationDate keeps the bytes, and so the ETag, equal between runs.
    info: { Title: "System map (sample data)", CreationDate: new Date(0) },
  });
  for (const page of PAGES) drawPage(pdf, page);
  pdf.end();
  return buffer(pdf);
}
