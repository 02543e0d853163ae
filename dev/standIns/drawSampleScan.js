const WIDTH = 1240;
const HEIGHT = 1754;

function drawPaper(context) {
  context.fillStyle = '#FBF7EA';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.strokeStyle = '#B08D3C';
  context.lineWidth = 14;
  context.strokeRect(50, 50, WIDTH - 100, HEIGHT - 100);
  context.lineWidth = 3;
  context.strokeRect(78, 78, WIDTH - 156, HEIGHT - 156);
}

function drawText(context, {title, lines}) {
  context.fillStyle = '#26221A';
  context.textAlign = 'center';
  context.font = 'bold 66px serif';
  context.fillText(title, WIDTH / 2, 300);
  context.textAlign = 'left';
  context.font = '38px serif';
  lines.forEach((line, index) =>
    context.fillText(line, 150, 480 + index * 104),
  );
}

function drawSampleSeal(context) {
  const [x, y] = [WIDTH - 320, HEIGHT - 330];
  context.strokeStyle = '#C8322B';
  context.fillStyle = '#C8322B';
  context.lineWidth = 9;
  context.beginPath();
  context.arc(x, y, 140, 0, 2 * Math.PI);
  context.stroke();
  context.textAlign = 'center';
  context.font = 'bold 84px serif';
  context.fillText('样本', x, y + 30);
}

/** Returns the JPEG data URL of an A4 page. */
export function drawSampleScan(scan) {
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH;
  canvas.height = HEIGHT;
  const context = canvas.getContext('2d');
  drawPaper(context);
  drawText(context, scan);
  drawSampleSeal(context);
  if (scan.isBlurred) {
    context.filter = 'blur(16px)';
    context.drawImage(canvas, 0, 0);
  }
  return canvas.toDataURL('image/jpeg');
}
