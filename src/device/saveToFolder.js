// Only Android needs this: iOS's share sheet has Save to Files, and a browser downloads.
export default null;
