title: Someone on Your Heart
focus: intercession
minutes: 2
premium: false
steps:
  - text: Lord, you love the people I love, and you know them better than I do.
    seconds: 20
  - text: Who is on your heart today? Say each name to God, and ask for what they need most.
    requestCount: 2
    seconds: 50
  - text: Now speak this old blessing over them.
    scripture: Numbers 6:24-26
    seconds: 35
  - text: I leave them in your care, Father. There is no safer place. Amen.
    seconds: 15
