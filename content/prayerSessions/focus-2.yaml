title: One Breath at a Time
focus: focus
minutes: 2
premium: false
steps:
  - text: Put both feet on the floor. Let your breath out slowly. For two minutes, nothing else
      needs you.
    seconds: 20
  - text: Read these words as though they were spoken quietly, just to you.
    scripture: Psalm 46:10
    seconds: 25
  - text: "As you breathe in, pray: You are God. As you breathe out: I can be still."
    seconds: 50
  - text: Lord, gather up my scattered attention. Show me the next thing, and stay with me while I
      do it. Amen.
    seconds: 25
